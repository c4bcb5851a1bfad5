import type { Duty } from '@chalkline/domain/access';
import { sampleLogins, sampleParentPhone } from './logins';

export interface FamilyDefinition {
  applicantName: string;
  guardianName: string;
  guardianPhone?: string;
  guardianEmail?: string;
  studentEmail?: string;
}

export interface InstitutionDefinition {
  name: string;
  type: 'school' | 'college';
  address: string;
  admin: { name: string; email: string };
  limitedAdmins: { name: string; email: string; designation: string; duties: Duty[] }[];
  /** Teaches the first subject in the first sections. */
  firstTeacher?: { name: string; email: string };
  subjects: { code: string; title: string; units: string[] }[];
  /** `firstFamily` is enrolled before the generated ones. */
  sections: {
    className: string;
    name: string;
    age: number;
    studentCount: number;
    firstFamily?: FamilyDefinition;
  }[];
}

const sampleParent = {
  guardianName: 'Meera Sharma',
  guardianPhone: sampleParentPhone,
  guardianEmail: sampleLogins.parent.email,
};
const sampleTeacher = { name: 'Kavita Rao', email: sampleLogins.teacher.email };

export const institutionDefinitions: InstitutionDefinition[] = [
  {
    name: 'Banyan Public School',
    type: 'school',
    address: '14 Lake Road, Kothrud, Pune 411038',
    admin: { name: 'Sunita Deshpande', email: sampleLogins.admin.email },
    limitedAdmins: [
      { name: 'Ramesh Pawar', email: sampleLogins.clerk.email, designation: 'Fee clerk', duties: ['fees'] },
      {
        name: 'Nasreen Shaikh',
        email: sampleLogins.librarian.email,
        designation: 'Librarian',
        duties: ['library'],
      },
    ],
    firstTeacher: sampleTeacher,
    subjects: [
      {
        code: 'MATH',
        title: 'Mathematics',
        units: ['Numbers and fractions', 'Algebra', 'Geometry', 'Data handling'],
      },
      {
        code: 'SCI',
        title: 'Science',
        units: ['Living things', 'Materials', 'Force and motion', 'Light and sound'],
      },
      { code: 'ENG', title: 'English', units: ['Reading', 'Grammar', 'Writing'] },
      { code: 'HIN', title: 'Hindi', units: ['गद्य', 'पद्य', 'व्याकरण'] },
      { code: 'SOC', title: 'Social Studies', units: ['History', 'Geography', 'Civics'] },
      { code: 'COMP', title: 'Computing', units: ['Spreadsheets', 'Algorithms', 'Staying safe online'] },
    ],
    sections: [
      {
        className: 'Class 8',
        name: 'A',
        age: 13,
        studentCount: 40,
        firstFamily: {
          ...sampleParent,
          applicantName: 'Aanya Sharma',
          studentEmail: sampleLogins.student.email,
        },
      },
      { className: 'Class 8', name: 'B', age: 13, studentCount: 32 },
      {
        className: 'Class 6',
        name: 'A',
        age: 11,
        studentCount: 30,
        firstFamily: { ...sampleParent, applicantName: 'Dev Sharma' },
      },
      { className: 'Class 6', name: 'B', age: 11, studentCount: 28 },
      { className: 'Class 7', name: 'A', age: 12, studentCount: 30 },
      { className: 'Class 7', name: 'B', age: 12, studentCount: 27 },
    ],
  },
  {
    name: 'Deccan Hills College',
    type: 'college',
    address: 'College Road, Nashik 422005',
    admin: { name: 'Joseph Mathew', email: sampleLogins.college.email },
    limitedAdmins: [],
    subjects: [
      { code: 'PHY', title: 'Physics', units: ['Mechanics', 'Waves', 'Thermodynamics'] },
      { code: 'CHEM', title: 'Chemistry', units: ['Bonding', 'Kinetics', 'Organic reactions'] },
      { code: 'STAT', title: 'Statistics', units: ['Probability', 'Distributions', 'Inference'] },
      { code: 'PROG', title: 'Programming', units: ['Control flow', 'Data structures', 'Files'] },
    ],
    sections: [
      {
        className: 'B.Sc. 1',
        name: 'A',
        age: 18,
        studentCount: 36,
        firstFamily: {
          applicantName: 'Nikhil Rao',
          guardianName: sampleTeacher.name,
          guardianEmail: sampleTeacher.email,
        },
      },
      { className: 'B.Sc. 2', name: 'A', age: 19, studentCount: 30 },
    ],
  },
];
