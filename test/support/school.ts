import { acceptApplication, createApplication, enrolApplicant } from '@chalkline/domain/admissions';
import { createCourse } from '@chalkline/domain/courses';
import type { Input } from '@chalkline/domain/endpoint';
import { createInstitution } from '@chalkline/domain/institutions';
import { assignTeacher, createSection } from '@chalkline/domain/sections';
import { getStudent } from '@chalkline/domain/students';
import { createUser, listUsers } from '@chalkline/domain/users';
import { hashNewPassword } from '@chalkline/server/modules/auth/passwords';
import { createTrust } from '@chalkline/server/modules/institutions/trust';
import { UserClient } from '../../dev/apiClient';
import type { TestServer } from './testServer';

export const testPassword = 'correct-horse-9';

let contactCount = 0;
export const createEmail = (prefix: string) => `${prefix}${++contactCount}@example.test`;
export const createPhone = () => `+91${9_100_000_000 + ++contactCount}`;

export async function setTestPassword(server: TestServer, email: string) {
  server.db.run('INSERT OR REPLACE INTO passwords VALUES (?, ?)', email, await hashNewPassword(testPassword));
}

export function getTrustAdmin(server: TestServer): UserClient {
  const existingId = server.db.value(`SELECT id FROM users WHERE role = 'trustAdmin'`);
  const id =
    existingId ??
    createTrust(server.core, { trust: 'Test Trust', name: 'Tara Trustee', email: createEmail('trust') }).id;
  return new UserClient(server, id);
}

/** An institution with only its first administrator. */
export async function createEmptyInstitution(
  server: TestServer,
  overrides: Partial<Input<typeof createInstitution>> = {},
) {
  const trustAdmin = getTrustAdmin(server);
  const institution = await trustAdmin.call(createInstitution, {
    name: 'Test School',
    type: 'school',
    currency: 'INR',
    timezone: 'Asia/Kolkata',
    country: 'IN',
    currentYear: 2026,
    admin: { name: 'Asha Admin', email: createEmail('admin') },
    ...overrides,
  });
  const { items } = await trustAdmin.call(listUsers, { institutionId: institution.id });
  return { institution, trustAdmin, admin: new UserClient(server, items[0].id) };
}

interface StudentOptions {
  name?: string;
  sectionId?: string;
  /** Pass a parent's phone to enrol a sibling. */
  guardianPhone?: string;
}

export type School = Awaited<ReturnType<typeof createSchool>>;

/** An institution with section "Class 5 A", course "Mathematics" and its teacher, and no students. */
export async function createSchool(
  server: TestServer,
  overrides: Partial<Input<typeof createInstitution>> = {},
) {
  const { institution, trustAdmin, admin } = await createEmptyInstitution(server, overrides);

  const addSection = (className: string, name: string, year = institution.currentYear) =>
    admin.call(createSection, { className, name, year });

  async function addStaff(input: Partial<Input<typeof createUser>> = {}) {
    const { id } = await admin.call(createUser, {
      role: 'faculty',
      name: 'Omar Other',
      email: createEmail('staff'),
      ...input,
    });
    return new UserClient(server, id);
  }

  const section = await addSection('Class 5', 'A');
  const course = await admin.call(createCourse, { code: 'MATH5', title: 'Mathematics', units: [] });
  const teacher = await addStaff({ name: 'Tina Teacher' });
  await admin.call(assignTeacher, { sectionId: section.id, courseId: course.id, teacherId: teacher.user.id });

  /** Returns the student record, with `client` signed in as the student and `parent` as the guardian. */
  async function enrolStudent({
    name = 'Sam Student',
    sectionId = section.id,
    guardianPhone = createPhone(),
  }: StudentOptions = {}) {
    const guardian = {
      guardianName: `Parent of ${name}`.slice(0, 120),
      guardianPhone,
      guardianEmail: createEmail('parent'),
    };
    const { id } = await admin.call(createApplication, {
      applicantName: name,
      className: section.className,
      ...guardian,
    });
    await admin.call(acceptApplication, { id });
    const { studentId } = await admin.call(enrolApplicant, {
      id,
      sectionId,
      dob: '2015-03-25',
      email: createEmail('student'),
    });
    const student = await admin.call(getStudent, { id: studentId });
    return {
      ...student,
      client: new UserClient(server, student.userId),
      parent: new UserClient(server, student.guardians[0].userId),
    };
  }

  return { institution, trustAdmin, admin, teacher, section, course, addSection, addStaff, enrolStudent };
}
