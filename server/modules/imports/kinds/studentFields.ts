import { text } from '@chalkline/domain/fields';
import { createSection } from '@chalkline/domain/sections';
import { createDateParser } from '../fields/dates';
import type { Fields } from '../fields/field';
import {
  createEmailParser,
  createIdentifierParser,
  createPhoneParser,
  createTextParser,
} from '../fields/text';
import { createNameParser, namePartFields, type NameParts } from './people';

type GuardianField = `${'father' | 'mother' | 'guardian'}${'Name' | 'Phone' | 'Email'}`;
export type StudentValues = NameParts &
  Partial<
    Record<
      'admissionNo' | 'name' | 'className' | 'section' | 'dob' | 'email' | 'phone' | GuardianField,
      string
    >
  >;

const phoneHint = 'The parent signs in with this number. Children with the same number share one parent.';
const unlabelledPhoneHeadings = ['Phone', 'Primary phone', 'SMS no', 'WhatsApp no'];

export const studentFields: Fields<StudentValues> = {
  admissionNo: {
    title: 'Admission no',
    aliases: [
      'Admission',
      'Admission ID',
      'GR no',
      'Scholar no',
      'Enrolment no',
      'Enrollment no',
      'Registration no',
      'Register no',
      'Reg no',
      'Student ID',
      'Student no',
    ],
    hint: 'Matches a student who is already here. Leave it blank to give a new student the next number.',
    createParser: createIdentifierParser(text(32)),
  },
  name: {
    title: 'Student name',
    aliases: ['Name of student', 'Student full name', 'Full name', 'Student', 'Name'],
    hint: 'Required for a new student.',
    createParser: createNameParser,
  },
  ...namePartFields,
  className: {
    title: 'Class',
    aliases: ['Class name', 'Grade', 'Standard', 'Std', 'Programme', 'Program'],
    hint: 'Required for a new student. For example: Class 5.',
    createParser: createTextParser(createSection.input.shape.className),
  },
  section: {
    title: 'Section',
    aliases: ['Section name', 'Sec', 'Division', 'Div', 'Class section', 'Class and section', 'Class sec'],
    hint: 'For example: A. A missing section is created.',
    createParser: createTextParser(text(101)),
  },
  dob: {
    title: 'Date of birth',
    aliases: ['DOB', 'Birth date', 'Birthday', 'Born', 'Student DOB'],
    hint: 'For example: 25-Mar-2014.',
    createParser: createDateParser,
  },
  fatherName: {
    title: 'Father’s name',
    aliases: ['Name of father', 'Father'],
    hint: 'Stored with his phone number.',
    createParser: createNameParser,
  },
  fatherPhone: {
    title: 'Father’s phone',
    aliases: ['Father no'],
    hint: phoneHint,
    createParser: createPhoneParser,
  },
  fatherEmail: { title: 'Father’s e-mail', aliases: [], createParser: createEmailParser },
  motherName: {
    title: 'Mother’s name',
    aliases: ['Name of mother', 'Mother'],
    hint: 'Stored with her phone number.',
    createParser: createNameParser,
  },
  motherPhone: {
    title: 'Mother’s phone',
    aliases: ['Mother no'],
    hint: phoneHint,
    createParser: createPhoneParser,
  },
  motherEmail: { title: 'Mother’s e-mail', aliases: [], createParser: createEmailParser },
  guardianName: {
    title: 'Guardian name',
    aliases: ['Name of guardian', 'Father/guardian name', 'Guardian'],
    hint: 'Another guardian, or the only one.',
    createParser: createNameParser,
  },
  guardianPhone: {
    title: 'Guardian phone',
    aliases: ['Guardian no', 'Father/guardian phone'],
    // The only phone column of a file is the guardian's. Beside a parent's, "Phone" is the student's.
    getContextualAliases: (matchedFields) =>
      matchedFields.includes('fatherPhone') || matchedFields.includes('motherPhone')
        ? []
        : unlabelledPhoneHeadings,
    hint: phoneHint,
    createParser: createPhoneParser,
  },
  guardianEmail: {
    title: 'Guardian e-mail',
    aliases: [],
    hint: 'Optional.',
    createParser: createEmailParser,
  },
  phone: {
    title: 'Student phone',
    aliases: ['Phone'],
    hint: 'Only a number that is the student’s own.',
    createParser: createPhoneParser,
  },
  email: {
    title: 'Student e-mail',
    aliases: ['E-mail'],
    hint: 'Only an address that is the student’s own.',
    createParser: createEmailParser,
  },
};
