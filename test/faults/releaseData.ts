import { addExam, enrolStudents } from '../exams/fixtures';
import { addInvoice } from '../fees/support';
import { createSchool, setTestPassword } from '../support/school';
import { createTestServer } from '../support/testServer';

/** A data directory for a release server: a school with an exam, and students who each have a large invoice. */
export async function createReleaseData(studentCount: number) {
  const server = await createTestServer({ parts: { email: undefined, sms: undefined, push: undefined } });
  const school = await createSchool(server);
  const students = await enrolStudents(school, studentCount);
  for (const { id } of students) await addInvoice(school, id, 1e9);
  const exam = await addExam(school);
  await setTestPassword(server, school.admin.user.email);
  await server.app.close();
  // An open connection would spare the release server its recovery from the write-ahead log.
  server.db.close();
  return {
    dataDirectory: server.settings.DATA_DIR,
    adminEmail: school.admin.user.email,
    studentIds: students.map(({ id }) => id),
    parent: students[0].parent.user,
    examId: exam.id,
    remove: server.close,
  };
}
