import { useState } from 'react';
import { counted } from '@chalkline/domain/words';
import type { copyFeeHeads, copySections, copyTimetables } from '@chalkline/domain/yearEnd/yearEnd';
import { useWrite } from '@/hooks/useWrite';
import { toast, toastSaveFailure } from '@/services/feedback';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface CopyButtonProps {
  endpoint: typeof copySections | typeof copyFeeHeads | typeof copyTimetables;
  year: number;
  label: string;
  /** Singular, for the toast: "section" gives "6 sections copied". */
  recordName: string;
  disabled?: boolean;
}

export function CopyButton({ endpoint, year, label, recordName, disabled }: CopyButtonProps) {
  const write = useWrite(endpoint);
  const [problems, setProblems] = useState<string[]>([]);
  const copyRecords = () =>
    write({ year }).then((result) => {
      toast(
        result.copiedCount > 0 ? `${counted(result.copiedCount, recordName)} copied` : 'Nothing new to copy',
      );
      setProblems(result.problems);
    }, toastSaveFailure);
  return (
    <>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={label}
        disabled={disabled}
        needsConnection
        onPress={copyRecords}
      />
      {problems.length > 0 && (
        <Sheet title={`${counted(problems.length, recordName)} not copied`} onClose={() => setProblems([])}>
          {problems.map((problem, index) => (
            <Text key={index}>{problem}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
