import { acceptApplication, createApplication, enrolApplicant } from '@chalkline/domain/admissions';
import { createCourse, type Course } from '@chalkline/domain/courses';
import { addDays } from '@chalkline/domain/dates';
import { createInstitution, updateInstitution, type Institution } from '@chalkline/domain/institutions';
import { createSection, type Section } from '@chalkline/domain/sections';
import { getStudent, type StudentRecord } from '@chalkline/domain/students';
import { createSlot, schoolDays } from '@chalkline/domain/timetable';
import { createUser, listUsers } from '@chalkline/domain/users';
import type { Server } from '@chalkline/server/app';
import { UserClient } from '../apiClient';
import type { FamilyDefinition, InstitutionDefinition } from './definitions';
import { createFamilyNames, createStaffName, getCyclicItem, getSeededFraction } from './random';
import { createTimeline, type Timeline } from './timeline';

export interface SampleContext {
  server: Server;
  /** The real date in the sample's time zone. */
  today: string;
  /** Moves the server's clock to `date` at local `time` (HH:MM), but never past the real time. */
  setDate(date: string, time?: string): void;
}

interface SampleStudent extends StudentRecord {
  parent: UserClient;
}

export interface SampleSection extends Section {
  students: SampleStudent[];
  subjects: { course: Course; teacher: UserClient }[];
}

/** The test logins belong to the first teacher, and to the first student of the first section. */
export interface SampleInstitution extends SampleContext, Timeline {
  details: Institution;
  admin: UserClient;
  limitedAdmins: UserClient[];
  teachers: UserClient[];
  sections: SampleSection[];
}

export const sampleTimezone = { name: 'Asia/Kolkata', utcOffset: '+05:30' };

const sectionsPerTeacher = 3;
const bellTimes = [
  { period: 1, start: '08:30', end: '09:15' },
  { period: 2, start: '09:15', end: '10:00' },
  { period: 3, start: '10:20', end: '11:05' },
  { period: 4, start: '11:05', end: '11:50' },
  { period: 5, start: '12:30', end: '13:15' },
  { period: 6, start: '13:15', end: '14:00' },
];

let lastPhoneNumber = 9_000_000_100;
export const createPhoneNumber = () => `+91${++lastPhoneNumber}`;

async function enrolFamily(
  { server, admin }: SampleInstitution,
  sectionId: string,
  dob: string,
  family: FamilyDefinition,
  className: string,
): Promise<SampleStudent> {
  const { id } = await admin.call(createApplication, {
    guardianPhone: createPhoneNumber(),
    ...family,
    className,
  });
  await admin.call(acceptApplication, { id });
  const { studentId } = await admin.call(enrolApplicant, { id, sectionId, dob, email: family.studentEmail });
  const student = await admin.call(getStudent, { id: studentId });
  return { ...student, parent: new UserClient(server, getCyclicItem(student.guardians, 0).userId) };
}

async function seedStaff(institution: SampleInstitution, definition: InstitutionDefinition) {
  const { server, admin } = institution;
  for (const limitedAdmin of definition.limitedAdmins) {
    const { id } = await admin.call(createUser, { role: 'admin', ...limitedAdmin });
    institution.limitedAdmins.push(new UserClient(server, id));
  }
  const teacherCount =
    definition.subjects.length * Math.ceil(definition.sections.length / sectionsPerTeacher);
  for (let index = 0; index < teacherCount; index++) {
    const { id } = await admin.call(createUser, {
      role: 'faculty',
      name: createStaffName(definition.name, index),
      phone: createPhoneNumber(),
      staffNo: `T${101 + index}`,
      designation: `${getCyclicItem(definition.subjects, index).title} teacher`,
      ...(index === 0 && definition.firstTeacher),
    });
    institution.teachers.push(new UserClient(server, id));
  }
}

async function seedSections(institution: SampleInstitution, definition: InstitutionDefinition) {
  const { admin, details, teachers, today } = institution;
  const coursesByCode = new Map<string, Course>();
  for (const [
    sectionIndex,
    { className, name, age, studentCount, firstFamily },
  ] of definition.sections.entries()) {
    const createdSection = await admin.call(createSection, { className, name, year: details.currentYear });
    const section: SampleSection = { ...createdSection, studentCount, students: [], subjects: [] };

    const firstTeacherIndex = Math.floor(sectionIndex / sectionsPerTeacher) * definition.subjects.length;
    for (const [subjectIndex, subject] of definition.subjects.entries()) {
      const code = `${subject.code}${className.at(-1)}`;
      const course = coursesByCode.get(code) ?? (await admin.call(createCourse, { ...subject, code }));
      coursesByCode.set(code, course);
      section.subjects.push({ course, teacher: getCyclicItem(teachers, firstTeacherIndex + subjectIndex) });
    }

    for (let index = 0; index < studentCount; index++) {
      const { childName, adultName } = createFamilyNames(section.label, index);
      const family =
        index === 0 && firstFamily ? firstFamily : { applicantName: childName, guardianName: adultName };
      const dob = addDays(today, -Math.round(365 * (age + getSeededFraction(section.label, index))));
      section.students.push(await enrolFamily(institution, section.id, dob, family, className));
    }
    institution.sections.push(section);
  }
}

/** Rotates the subjects by section index, so sections that share a teacher never need them at once. */
async function seedTimetable({ admin, sections }: SampleInstitution) {
  for (const [sectionIndex, { id: sectionId, subjects }] of sections.entries()) {
    for (const day of schoolDays) {
      const periodCount = day === 6 ? 3 : subjects.length;
      for (let period = 1; period <= periodCount; period++) {
        const { course, teacher } = getCyclicItem(subjects, sectionIndex + day + period);
        await admin.call(createSlot, {
          sectionId,
          day,
          period,
          courseId: course.id,
          teacherId: teacher.user.id,
          room: `Room ${101 + sectionIndex}`,
        });
      }
    }
  }
}

export async function seedInstitution(
  context: SampleContext,
  trustAdmin: UserClient,
  definition: InstitutionDefinition,
): Promise<SampleInstitution> {
  const { name, type, address } = definition;
  // The academic year begins on 1 April, 90 days into the calendar year.
  const currentYear = Number(addDays(context.today, -90).slice(0, 4));
  const locale = { country: 'IN', currency: 'INR', timezone: sampleTimezone.name };
  const { id } = await trustAdmin.call(createInstitution, {
    name,
    type,
    address,
    currentYear,
    ...locale,
    admin: definition.admin,
  });
  const { items: admins } = await trustAdmin.call(listUsers, { institutionId: id });
  const admin = new UserClient(context.server, getCyclicItem(admins, 0).id);
  const details = await admin.call(updateInstitution, { id, bellTimes });

  const institution: SampleInstitution = {
    ...context,
    ...createTimeline(context.setDate),
    details,
    admin,
    limitedAdmins: [],
    teachers: [],
    sections: [],
  };
  await seedStaff(institution, definition);
  await seedSections(institution, definition);
  await seedTimetable(institution);
  return institution;
}
