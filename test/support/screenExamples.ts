import { listApplications } from '@chalkline/domain/admissions';
import { listDiary } from '@chalkline/domain/diary';
import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import { listEvents } from '@chalkline/domain/events/events';
import { listExams } from '@chalkline/domain/exams/exams';
import { listFeeHeads } from '@chalkline/domain/fees/heads';
import { listInvoices } from '@chalkline/domain/fees/invoices';
import { listPayments } from '@chalkline/domain/fees/payments';
import { listImports } from '@chalkline/domain/imports/imports';
import { listLoans } from '@chalkline/domain/library/loans';
import { listInbox } from '@chalkline/domain/messages/messages';
import { listLeaveRequests } from '@chalkline/domain/payroll/leave';
import { listPayslips } from '@chalkline/domain/payroll/payslips';
import { listPayrollRuns } from '@chalkline/domain/payroll/runs';
import { listModules } from '@chalkline/domain/training/modules';
import { getMe } from '@chalkline/domain/users';
import type { SampleLogin } from '../../dev/sample/logins';
import type { ScreenName } from '../../navigators/screens';

export interface ScreenExample {
  login: SampleLogin;
  params: Record<string, string>;
}

/** Calls `endpoint` as `login` on the sample trust, and rejects unless the status is 2xx. */
export type EndpointCaller = <E extends Endpoint>(
  login: SampleLogin,
  endpoint: E,
  input: Input<E>,
) => Promise<Reply<E>>;

/**
 * For each registered screen, one example per role that sees it differently. Makes no writes.
 * Checkout gets a settled payment, so it forwards to Payment instead of leaving for the gateway.
 */
export async function resolveScreenExamples(
  callEndpoint: EndpointCaller,
): Promise<Record<ScreenName, ScreenExample[]>> {
  async function findItem(login: SampleLogin, endpoint: Endpoint, input = {}, predicate = (_item) => true) {
    const { items } = (await callEndpoint(login, endpoint, input)) as { items: Record<string, string>[] };
    const item = items.find(predicate);
    if (!item) throw new Error(`GET ${endpoint.path} has no matching item for the login "${login}"`);
    return item;
  }

  const teacher = await callEndpoint('teacher', getMe, {});
  const application = await findItem('admin', listApplications, { status: 'review' });
  const diaryEntry = await findItem('teacher', listDiary, {}, ({ authorId }) => authorId === teacher.id);
  const openExam = await findItem('teacher', listExams, { view: 'toMark' });
  const upcomingExam = await findItem('admin', listExams, { view: 'upcoming' });
  const { sectionId, ...trainingModule } = await findItem(
    'student',
    listModules,
    {},
    ({ authorId }) => authorId === teacher.id,
  );
  const { courseId, ...publishedExam } = await findItem('teacher', listExams, {
    sectionId,
    status: 'published',
  });
  const { studentId, ...invoice } = await findItem('student', listInvoices);
  const payment = await findItem('parent', listPayments, { studentId }, ({ status }) => status === 'success');
  const feeHead = await findItem('admin', listFeeHeads);
  const importRecord = await findItem('admin', listImports);
  const loan = await findItem('student', listLoans);
  const message = await findItem('teacher', listInbox, { q: 'Museum' });
  const event = await findItem('parent', listEvents);
  const payrollRun = await findItem('admin', listPayrollRuns);
  const payslip = await findItem('teacher', listPayslips);
  const leaveRequest = await findItem('admin', listLeaveRequests, { status: 'pending' });

  const openAs = (logins: SampleLogin[], params = {}) => logins.map((login) => ({ login, params }));
  const members: SampleLogin[] = ['parent', 'teacher', 'admin'];

  return {
    Home: openAs([...members, 'student', 'trust']),
    Timetable: openAs(members),
    Profile: openAs(['parent', 'teacher']),
    Diary: openAs(['parent', 'teacher']),
    NewDiaryEntry: openAs(['teacher'], { sectionId }),
    EditDiaryEntry: openAs(['teacher'], { id: diaryEntry.id }),

    Institutions: openAs(['trust']),
    NewInstitution: openAs(['trust']),
    Institution: openAs(['trust'], { id: teacher.institutionId }),
    Settings: openAs(['admin']),
    People: openAs(['admin']),
    Person: openAs(['admin'], { id: teacher.id }),
    Sections: openAs(['admin']),
    Section: openAs(['admin'], { id: sectionId }),
    Admissions: openAs(['admin']),
    NewApplication: openAs(['admin']),
    Application: openAs(['admin'], { id: application.id }),
    Students: openAs(['admin']),
    Student: openAs(['admin'], { id: studentId }),

    Attendance: openAs(['teacher', 'admin']),
    Register: openAs(['teacher'], { sectionId }),
    Holidays: openAs(['admin']),
    AttendanceCalendar: openAs(['parent']),
    Attention: openAs(['teacher']),
    YearEnd: openAs(['admin']),
    Promotions: openAs(['admin'], { sectionId }),

    Curriculum: openAs(['admin']),
    Course: openAs(['admin'], { id: courseId }),
    Exams: openAs(members),
    NewExam: openAs(['admin']),
    Exam: openAs(['parent', 'admin'], { id: publishedExam.id }),
    EditExam: openAs(['admin'], { id: upcomingExam.id }),
    MarkSheet: openAs(['teacher'], { id: openExam.id }),
    Results: openAs(['parent']),
    ReportCards: openAs(['admin']),
    Outcomes: openAs(['parent', 'admin', 'trust']),
    ClassOutcomes: openAs(['teacher'], { sectionId, courseId }),
    Training: openAs(['student', 'teacher']),
    NewModule: openAs(['teacher']),
    Module: openAs(['student', 'teacher'], { id: trainingModule.id }),
    EditModule: openAs(['teacher'], { id: trainingModule.id }),

    Fees: openAs(['parent']),
    Checkout: openAs(['parent'], { id: payment.id }),
    Invoice: openAs(['parent', 'admin'], { id: invoice.id }),
    Payment: openAs(['admin'], { id: payment.id }),
    FeeLedger: openAs(['parent'], { studentId }),
    FeeOffice: openAs(['admin']),
    FeeCounter: openAs(['admin'], { studentId }),
    FeeHeads: openAs(['admin']),
    FeeHead: openAs(['admin'], { id: feeHead.id }),
    GenerateInvoices: openAs(['admin']),
    Invoices: openAs(['admin']),
    Receipts: openAs(['admin']),
    OnlinePayments: openAs(['admin']),
    Takings: openAs(['admin']),
    FeeReports: openAs(['admin']),
    Defaulters: openAs(['admin']),
    Waivers: openAs(['admin']),
    Credits: openAs(['admin']),
    TrustFees: openAs(['trust']),

    Imports: openAs(['admin']),
    Import: openAs(['admin'], { id: importRecord.id }),
    ImportMarks: openAs(['teacher'], { examId: openExam.id }),

    Library: openAs(['student', 'admin']),
    Book: openAs(['student', 'admin'], { id: loan.bookId }),
    PastLoans: openAs(['student'], { userId: loan.userId }),
    LibraryDesk: openAs(['admin']),
    Circulation: openAs(['admin']),
    Labels: openAs(['admin']),

    Messages: openAs(['parent', 'teacher']),
    NewMessage: openAs(['teacher']),
    Message: openAs(['parent', 'teacher'], { id: message.threadId }),
    MessageRecipients: openAs(['teacher'], { id: message.threadId }),
    Events: openAs(['parent']),
    NewEvent: openAs(['admin']),
    Event: openAs(['parent', 'admin'], { id: event.id }),
    EditEvent: openAs(['admin'], { id: event.id }),
    EventAttendees: openAs(['admin'], { id: event.id }),

    Oversight: openAs(['admin']),
    Sessions: openAs(['parent']),

    Payroll: openAs(['admin']),
    PayrollRun: openAs(['admin'], { id: payrollRun.id }),
    Salary: openAs(['admin'], { userId: teacher.id }),
    PayrollTotals: openAs(['trust']),
    Payslips: openAs(['teacher']),
    Payslip: openAs(['teacher'], { id: payslip.id }),
    Leave: openAs(['teacher', 'admin']),
    LeaveRequest: openAs(['admin'], { id: leaveRequest.id }),
  };
}
