import type { FeeHead } from '@chalkline/domain/fees/heads';
import { counted } from '@chalkline/domain/words';

export function describeLiableStudents({ optional, chosenCount, exemptCount }: FeeHead): string {
  if (optional) return counted(chosenCount, 'student');
  return exemptCount > 0 ? `All but ${exemptCount}` : 'Whole class';
}
