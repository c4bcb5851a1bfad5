import { text } from '@chalkline/domain/fields';
import type { SalaryLine } from '@chalkline/domain/payroll/salaries';
import { createUser } from '@chalkline/domain/users';
import { createAmountParser } from '../fields/amounts';
import { createDateParser } from '../fields/dates';
import type { Fields, ParserFactory } from '../fields/field';
import {
  createEmailParser,
  createIdentifierParser,
  createPhoneParser,
  createTextParser,
} from '../fields/text';
import { createNameParser, namePartFields, type NameParts } from './people';

export type StaffValues = NameParts &
  Partial<
    Record<'staffNo' | 'name' | 'role' | 'designation' | 'email' | 'phone' | 'joinedOn' | 'leftOn', string>
  > & {
    basic?: number;
    allowances?: SalaryLine[];
    deductions?: SalaryLine[];
  };

/** The column's heading names the salary line. */
const createSalaryLineParser: ParserFactory<SalaryLine[]> = (column) => {
  const parseAmount = createAmountParser(column);
  const name = column.heading
    .replace(/ ?\((\p{Sc}|Rs\.?)\)$/u, '')
    .replace(` (${column.institution.currency})`, '')
    .slice(0, 60);
  return (cell) => {
    const amount = parseAmount(cell);
    return amount === undefined ? undefined : [{ name, amount }];
  };
};

const { staffNo, designation } = createUser.input.shape;

export const staffFields: Fields<StaffValues> = {
  staffNo: {
    title: 'Staff no',
    aliases: ['Staff ID', 'Staff code'],
    hint: 'Matches someone who is already here. Without it, the e-mail address or phone number does.',
    createParser: createIdentifierParser(staffNo),
  },
  name: {
    title: 'Name',
    aliases: ['Staff name', 'Name of staff', 'Full name', 'Staff'],
    hint: 'Required for a new person.',
    createParser: createNameParser,
  },
  ...namePartFields,
  role: {
    title: 'Role',
    aliases: [],
    hint: 'Faculty, or Administrator. Blank means Faculty.',
    createParser: createTextParser(text(80)),
  },
  designation: {
    title: 'Designation',
    aliases: ['Post', 'Position', 'Job title'],
    hint: 'For example: Senior teacher.',
    createParser: createTextParser(designation),
  },
  phone: {
    title: 'Phone',
    aliases: ['Staff phone'],
    hint: 'They sign in with this number or their address.',
    createParser: createPhoneParser,
  },
  email: { title: 'E-mail', aliases: ['Staff e-mail'], hint: 'Optional.', createParser: createEmailParser },
  joinedOn: {
    title: 'Joining date',
    aliases: ['Date of joining', 'DOJ', 'Joined', 'Joined on', 'Join date'],
    hint: 'Optional. For example: 01-Jun-2021.',
    createParser: createDateParser,
  },
  leftOn: { title: 'Leaving date', aliases: ['Date of leaving', 'Left on'], createParser: createDateParser },
  basic: {
    title: 'Basic pay',
    aliases: ['Basic', 'Basic salary', 'Monthly basic', 'Salary', 'Monthly salary'],
    hint: 'For one month.',
    createParser: createAmountParser,
  },
  allowances: {
    title: 'Allowance',
    aliases: ['Allowances', 'HRA', 'DA', 'TA', 'CCA', 'Conveyance', 'House rent', 'Grade pay'],
    headingPattern: /^(?!total).*allowances?$/,
    hint: 'Add a column for each, such as HRA or Medical allowance. The heading names it on the payslip.',
    repeatable: true,
    createParser: createSalaryLineParser,
  },
  deductions: {
    title: 'Deduction',
    aliases: [
      'Deductions',
      'PF',
      'EPF',
      'Provident fund',
      'ESI',
      'ESIC',
      'PT',
      'Professional tax',
      'Prof tax',
      'TDS',
      'Income tax',
    ],
    headingPattern: /^(?!total).*deductions?$/,
    hint: 'Add a column for each, such as PF or Loan deduction.',
    repeatable: true,
    createParser: createSalaryLineParser,
  },
};
