import type { Course } from '@chalkline/domain/courses';
import { counted, dotted } from '@chalkline/domain/words';

export const describeCourse = ({ code, units }: Course) =>
  dotted(code, units.length > 0 && counted(units.length, 'unit'));
