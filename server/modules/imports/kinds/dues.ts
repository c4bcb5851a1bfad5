import { sumField } from '@chalkline/domain/collections';
import { formatDate } from '@chalkline/domain/dates';
import { createInvoice } from '@chalkline/domain/fees/invoices';
import { formatMoney } from '@chalkline/domain/money';
import type { Student } from '@chalkline/domain/students';
import { counted } from '@chalkline/domain/words';
import { nameKey } from '../../../db/search';
import { today } from '../../../time';
import { insertOneOffInvoice, listSourcedInvoices, type OneOffInvoice } from '../../fees/issuing';
import { createAmountParser } from '../fields/amounts';
import { createDateParser } from '../fields/dates';
import { createRowError, type Fields } from '../fields/field';
import { createTextParser } from '../fields/text';
import {
  addChanges,
  planRows,
  type ImportContext,
  type Importer,
  type ImportRow,
  type Plan,
  type PlanWriter,
} from './importer';
import { createDuplicateCheck, createIdentifierLookup } from './matching';
import { studentFields } from './studentFields';
import { assertNameMatches } from './studentMatching';

type DueValues = {
  admissionNo?: string;
  name?: string;
  amount?: number;
  description?: string;
  dueDate?: string;
};

const defaultDescription = 'Opening dues';

const dueFields: Fields<DueValues> = {
  admissionNo: { ...studentFields.admissionNo, hint: 'Required. Import the students first.' },
  name: { ...studentFields.name, hint: 'Optional. It guards against a mistyped admission number.' },
  amount: {
    title: 'Amount due',
    // A ledger has both "Amount" and "Balance", and only the balance is owed.
    aliases: [
      'Opening dues',
      'Balance',
      'Balance due',
      'Balance amount',
      'Outstanding',
      'Outstanding amount',
      'Due amount',
      'Total due',
      'Dues',
      'Fee due',
      'Fees due',
      'Pending',
      'Pending amount',
      'Pending fees',
      'Arrears',
      'Opening balance',
      'Amount',
      'Due',
    ],
    hint: 'Required. What the student still owes.',
    createParser: createAmountParser,
  },
  description: {
    title: 'Description',
    aliases: ['Particulars', 'Fee head', 'Fee type', 'Fee name'],
    hint: `The invoice’s title. Blank means “${defaultDescription}”. A student’s rows need different descriptions.`,
    createParser: createTextParser(createInvoice.input.shape.name),
  },
  dueDate: {
    title: 'Due date',
    aliases: ['Due on', 'Due by', 'Last date'],
    hint: 'Blank means the day of the import.',
    createParser: createDateParser,
  },
};

const createDueWriter = (ctx: ImportContext, invoices: OneOffInvoice[]): PlanWriter => ({
  stageWrites(_db, reportProgress) {
    invoices.forEach((invoice, index) => {
      insertOneOffInvoice(ctx, invoice);
      reportProgress(index / invoices.length);
    });
    return undefined;
  },
});

function createDuePlan(ctx: ImportContext, rows: ImportRow<DueValues>[]): Plan {
  const students = ctx.db.all<Pick<Student, 'id' | 'name' | 'admissionNo'>>(
    'SELECT s.id, u.name, s.admissionNo FROM students s JOIN users u ON u.id = s.userId WHERE s.institutionId = ?',
    ctx.institution.id,
  );
  const findStudent = createIdentifierLookup(students, ({ admissionNo }) => admissionNo);
  const issuedInvoices = new Map(
    listSourcedInvoices(ctx).map((invoice) => [invoice.studentId + invoice.sourceKey, invoice]),
  );
  const assertUniqueInvoice = createDuplicateCheck('student and description');
  const describeInvoice = (amount: number, dueDate: string) =>
    `${formatMoney(amount, ctx.institution)}, due ${formatDate(dueDate)}`;
  const currentDate = today(ctx);
  const invoices: OneOffInvoice[] = [];

  planRows(rows, (row) => {
    const { admissionNo, name, amount, description = defaultDescription, dueDate } = row.values;
    if (!admissionNo) throw createRowError('The admission number is blank.');
    const student = findStudent(admissionNo);
    if (!student)
      throw createRowError(`No student has admission no. ${admissionNo}. Import the students first.`);
    assertNameMatches(student, name);
    row.label = student.name;
    if (amount === undefined) {
      row.warnings.push('There is no amount, so nothing is billed.');
      return;
    }

    const sourceKey = `import:${nameKey(description)}`;
    assertUniqueInvoice(student.id + sourceKey, row.number);
    const issued = issuedInvoices.get(student.id + sourceKey);
    if (issued && (issued.total !== amount || issued.dueDate !== (dueDate ?? issued.dueDate)))
      throw createRowError(
        `“${description}” is already billed: ${describeInvoice(issued.total, issued.dueDate)}. Void that invoice to replace it.`,
      );
    if (issued || amount === 0) return;
    invoices.push({
      studentId: student.id,
      studentName: student.name,
      name: description,
      amount,
      dueDate: dueDate ?? currentDate,
      sourceKey,
    });
    row.isNew = true;
    addChanges(row, `${description}: ${describeInvoice(amount, dueDate ?? currentDate)}`);
  });

  const total = formatMoney(sumField(invoices, 'amount'), ctx.institution);
  return {
    notes: invoices.length > 0 ? [`${counted(invoices.length, 'new invoice')}, for ${total} in all.`] : [],
    ...createDueWriter(ctx, invoices),
  };
}

export const createDueImporter = (ctx: ImportContext): Importer<DueValues> => ({
  fields: dueFields,
  requiredFieldGroups: [['admissionNo'], ['amount']],
  createPlan: (rows) => createDuePlan(ctx, rows),
});
