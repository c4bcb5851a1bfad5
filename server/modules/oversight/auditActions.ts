import { auditTopics, type AuditTopic } from '@chalkline/domain/oversight/audit';
import { capitalised } from '@chalkline/domain/words';

const titlesByTopic: Record<AuditTopic, Record<string, string>> = {
  fees: {
    'concession.ended': 'Concession ended',
    'concession.granted': 'Concession granted',
    'credit.applied': 'Credit used',
    'credit.refunded': 'Credit refunded',
    'feeHead.applied': 'Fee applied to a student',
    'feeHead.changed': 'Fee changed',
    'feeHead.created': 'Fee added',
    'feeHead.deleted': 'Fee deleted',
    'feeHead.exempted': 'Student exempted from a fee',
    'invoice.issued': 'Invoice issued',
    'invoice.voided': 'Invoice voided',
    'invoice.waived': 'Amount waived',
    'invoiceRun.generated': 'Invoices generated',
    'invoiceRun.voided': 'Invoices voided',
    'payment.mismatched': 'Online payment held for review',
    'payment.received': 'Payment received',
    'payment.resolved': 'Online payment closed after review',
    'payment.reversed': 'Payment reversed',
    'waiver.reversed': 'Waiver reversed',
  },
  marks: {
    'exam.changed': 'Exam changed',
    'exam.deleted': 'Exam deleted',
    'exam.published': 'Results published',
    'exam.revised': 'Results opened for correction',
    'exam.sentBack': 'Mark sheet sent back',
    'exam.submitted': 'Mark sheet submitted',
    'gradeScale.changed': 'Grade bands changed',
    'marks.saved': 'Marks saved',
    'outcome.targetChanged': 'Outcome target changed',
  },
  payroll: {
    'leave.approved': 'Leave approved',
    'leave.cancelled': 'Leave cancelled',
    'leave.rejected': 'Leave rejected',
    'payroll.approved': 'Payroll approved',
    'payroll.discarded': 'Payroll draft discarded',
    'payroll.drafted': 'Payroll drafted',
    'payroll.paid': 'Payroll paid',
    'payroll.recalculated': 'Payroll recalculated',
    'payslip.adjusted': 'Payslip adjusted',
    'salary.changed': 'Salary changed',
    'salary.created': 'Salary set',
    'salary.deleted': 'Salary removed',
  },
  accounts: {
    'account.changed': 'Account changed',
    'account.created': 'Account created',
    'account.deleted': 'Account deleted',
    'account.guardianLinked': 'Guardian linked',
    'account.guardianUnlinked': 'Guardian unlinked',
    'account.passwordSet': 'Password set',
  },
  students: {
    'application.moved': 'Application updated',
    'attendance.corrected': 'Attendance corrected',
    'attendance.deleted': 'Attendance deleted',
    'student.certificateIssued': 'Certificate issued',
    'student.left': 'Student left',
    'student.moved': 'Student moved',
  },
  library: {
    'book.revalued': 'Book value changed',
    'fine.charged': 'Fine charged',
    'fine.paid': 'Fine paid',
    'fine.reopened': 'Fine reopened',
    'fine.waived': 'Fine waived',
  },
  settings: {
    'institution.changed': 'Settings changed',
    'institution.created': 'Institution created',
    'institution.gatewayChanged': 'Gateway profile changed',
    'institution.yearBegun': 'New year begun',
  },
};

export const knownActions = new Map(
  auditTopics.flatMap((topic) =>
    Object.entries(titlesByTopic[topic]).map(([action, title]) => [action, { topic, title }] as const),
  ),
);

/** `laterDueDates` as "Later due dates". */
export const formatIdentifier = (identifier: string) =>
  capitalised(identifier.replace(/\.|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase());

export const describeAction = (action: string): { topic: AuditTopic; title: string } =>
  knownActions.get(action) ?? { topic: 'settings', title: formatIdentifier(action) };
