import { expect } from 'vitest';
import { expectFields, test } from './contractTest';

/** The fields of each published record, keyed by the path that returns one. */
const fieldNamesByPath = {
  '/institutions/{id}': 'id trustId name type currency timezone',
  '/me': 'id institutionId role name email phone studentIds pushToken active',
  '/students/{id}': 'id userId admissionNo sectionId dob guardianPhone',
  '/sections/{id}': 'id institutionId className name year',
  '/courses/{id}': 'id institutionId code title units',
  '/outcomes/{id}': 'id courseId code text target',
  '/timetable-slots/{id}': 'id sectionId day period courseId teacherId room',
  '/diary-entries/{id}': 'id sectionId authorId date title body dueDate attachmentUrl seenBy',
  '/exams/{id}': 'id sectionId courseId name date components status',
  '/fee-heads/{id}': 'id institutionId className name amount dueDate',
  '/invoices/{id}': 'id studentId items total paid waived status dueDate',
  '/payments/{id}': 'id invoiceId amount method gatewayOrderId status at receiptNo',
  '/applications/{id}': 'id institutionId applicantName className guardianPhone documents status note',
  '/salary-structures/{userId}': 'userId basic allowances deductions',
  '/payroll-runs/{id}': 'id institutionId month status',
  '/payslips/{id}': 'id runId userId gross deductions net leaveDaysUnpaid',
  '/events/{id}': 'id institutionId title start end venue audience attendees',
  '/messages/{id}': 'id threadId senderId audience body channels sentAt readBy',
  '/modules/{id}': 'id sectionId authorId title bodyMd files dueDate completedBy',
  '/books/{id}': 'id institutionId title author isbn copies',
  '/loans/{id}': 'id bookId barcode userId issuedAt dueAt returnedAt fine',
};

const getReplySchema = (paths, path: string) =>
  paths[path].get.responses[200].content['application/json'].schema;

test('the OpenAPI document gives every record its published fields, alone and in its list', async ({
  school,
}) => {
  const { paths } = await school.anonymous.get('/openapi.json');
  for (const [path, fieldNames] of Object.entries(fieldNamesByPath)) {
    expectFields(getReplySchema(paths, path).properties, fieldNames);
    if (path !== '/me')
      expectFields(
        getReplySchema(paths, path.replace(/\/\{.*/, '')).properties.items.items.properties,
        fieldNames,
      );
  }
});

test.for([
  ['/institutions/{id}', 'type', 'school college'],
  ['/me', 'role', 'student parent faculty admin trustAdmin'],
  ['/exams/{id}', 'status', 'scheduled marking submitted published'],
  ['/invoices/{id}', 'status', 'unpaid partial paid waived'],
  ['/payments/{id}', 'method', 'online cash cheque'],
  ['/payments/{id}', 'status', 'pending success failed'],
  ['/applications/{id}', 'status', 'submitted review accepted rejected enrolled'],
  ['/payroll-runs/{id}', 'status', 'draft approved paid'],
])('%s has a %s that is one of: %s', async ([path, fieldName, values], { school }) => {
  const { paths } = await school.anonymous.get('/openapi.json');
  expect(getReplySchema(paths, path).properties[fieldName].enum).toEqual(values.split(' '));
});
