import { academicExamples } from './academics';
import { accountExamples } from './accounts';
import { feeExamples } from './fees';
import { fileExamples } from './files';
import { libraryExamples } from './library';
import { messageExamples } from './messages';
import { oversightExamples } from './oversight';
import { payrollExamples } from './payroll';
import { schoolDayExamples } from './schoolDay';
import { studentExamples } from './students';

export const examples = [
  academicExamples,
  accountExamples,
  feeExamples,
  fileExamples,
  libraryExamples,
  messageExamples,
  oversightExamples,
  payrollExamples,
  schoolDayExamples,
  studentExamples,
].flat();
