import { createExam } from '@chalkline/domain/exams/exams';
import { getMarkSheet, submitMarks } from '@chalkline/domain/exams/marks';
import { listInvoices } from '@chalkline/domain/fees/invoices';
import { createImport } from '@chalkline/domain/imports/imports';
import { listBooks } from '@chalkline/domain/library/books';
import { createHold, getHold } from '@chalkline/domain/library/holds';
import { getPayrollRun } from '@chalkline/domain/payroll/runs';
import { listSalaryStructures } from '@chalkline/domain/payroll/salaries';
import { listUsers } from '@chalkline/domain/users';
import { describe, expect } from 'vitest';
import { addBookWithCopies, lendOnlyCopy } from '../library/fixtures';
import { createDraft, setSalary } from '../payroll/fixtures';
import { test } from '../support/apiTest';
import type { School } from '../support/school';
import { checkFile, commitAndWait, importFile } from './support';

describe('staff', () => {
  const staffFile = [
    'Emp No,Name,Mobile,Basic,HRA,Medical Allowance,PF,Total Deductions',
    'E7,Meera Nair,9876543210,"30,000",5000,1000,1800,1800',
  ];
  const getSalary = async ({ admin }: School) =>
    (await admin.call(listSalaryStructures, { q: 'Meera' })).items[0];

  test('each allowance and deduction column becomes a salary line', async ({ school }) => {
    await importFile(school.admin, 'staff', staffFile);

    expect(await getSalary(school)).toMatchObject({
      basic: 30_000_00,
      allowances: [
        { name: 'HRA', amount: 5000_00 },
        { name: 'Medical Allowance', amount: 1000_00 },
      ],
      deductions: [{ name: 'PF', amount: 1800_00 }],
    });
  });

  test('a row that matches by contact keeps the lines that it lacks', async ({ school }) => {
    await importFile(school.admin, 'staff', staffFile);

    await importFile(school.admin, 'staff', ['Phone,HRA', '+91 98765 43210,6000']);

    expect(await getSalary(school)).toMatchObject({
      basic: 30_000_00,
      allowances: [{ amount: 6000_00 }, { amount: 1000_00 }],
    });
  });

  test('a changed salary and a first salary are imported from one file', async ({ school }) => {
    await setSalary(school);

    await importFile(school.admin, 'staff', ['Name,Basic,HRA', 'Tina Teacher,100,10', 'Meera Nair,200,20']);

    expect(await getSalary(school)).toMatchObject({ basic: 200_00, allowances: [{ amount: 20_00 }] });
  });

  test('imported salaries reach an open payroll draft', async ({ school }) => {
    await setSalary(school);
    const { run } = await createDraft(school);

    await importFile(school.admin, 'staff', ['Name,Basic', 'Meera Nair,100', 'Tina Teacher,"40,000"']);

    expect(await school.admin.call(getPayrollRun, { id: run.id })).toMatchObject({
      staffCount: 2,
      net: 43_100_00,
    });
  });

  test('a payroll clerk sets salaries but adds no account', async ({ school }) => {
    const clerk = await school.addStaff({ role: 'admin', duties: ['payroll'] });

    const result = await importFile(clerk, 'staff', ['Name,Basic', 'Tina Teacher,100', 'New Person,100']);

    expect(result).toMatchObject({ updated: 1, refused: 1 });
  });

  test('an imported administrator has no duties', async ({ school }) => {
    await importFile(school.admin, 'staff', ['Name,Role', 'Meera Nair,Admin']);

    expect((await school.admin.call(listUsers, { q: 'Meera' })).items).toMatchObject([
      { role: 'admin', duties: [] },
    ]);
  });
});

describe('books', () => {
  const searchBooks = async ({ admin }: School, q?: string) => (await admin.call(listBooks, { q })).items;

  test('an imported copy goes to a waiting hold', async ({ school }) => {
    const { book } = await lendOnlyCopy(school);
    const { userId } = await school.enrolStudent();
    const { id } = await school.admin.call(createHold, { bookId: book.id, userId });

    await importFile(school.admin, 'books', ['Title,Barcode', 'Matilda,B2']);

    expect((await school.admin.call(getHold, { id })).status).toBe('ready');
  });

  test('generated barcodes avoid those that are stored or in the file', async ({ school }) => {
    await addBookWithCopies(school, ['LIB000001']);

    await importFile(school.admin, 'books', ['Title,Barcode,Copies', 'Signals,,1', 'Waves,lib000002,']);

    expect(await searchBooks(school, 'Signals')).toMatchObject([{ copies: [{ barcode: 'LIB000003' }] }]);
  });

  test('an ISBN gets its leading zeros back', async ({ school }) => {
    await importFile(school.admin, 'books', ['title,isbn', 'Signals,306406152']);

    expect(await searchBooks(school, '9780306406157')).toMatchObject([{ isbn: '0306406152' }]);
  });

  test('a book whose ISBN fails its checksum is kept, with a problem', async ({ school }) => {
    const result = await importFile(school.admin, 'books', ['title,isbn', 'Signals,0306406153']);

    expect(result).toMatchObject({
      created: 1,
      problems: [{ row: 2, message: expect.stringContaining('checksum') }],
    });
  });

  test('rounded scientific notation is never an ISBN', async ({ school }) => {
    await importFile(school.admin, 'books', ['title,isbn13', 'Signals,9.78030640616e+12']);

    expect(await searchBooks(school)).toMatchObject([{ isbn: null }]);
  });

  test('rows with one title and author are copies of one book', async ({ school }) => {
    await importFile(school.admin, 'books', [
      'Title,Author,Acc No,Qty',
      'Gitanjali,Tagore,B1,',
      'GITANJALI,Tagore,B2,',
      'Gitanjali,Tagore,,2',
    ]);

    expect(await searchBooks(school)).toMatchObject([{ title: 'Gitanjali', available: 4 }]);
  });

  test('a barcode matches before a title', async ({ school }) => {
    await importFile(school.admin, 'books', ['Title,Author,Barcode', 'Gitanjli,Tagore,B1']);

    await importFile(school.admin, 'books', ['Title,Author,Barcode', 'Gitanjali,Tagore,b1']);

    expect(await searchBooks(school)).toMatchObject([{ title: 'Gitanjali', available: 1 }]);
  });
});

describe('opening dues', () => {
  const duesFile = ['Adm No,Amount,Paid,Balance', '1,"2,00,000","74,999.50","1,25,000.50"'];

  test('the balance is billed once, however often it is imported', async ({ school }) => {
    const { id: studentId } = await school.enrolStudent();

    await importFile(school.admin, 'dues', duesFile);
    await importFile(school.admin, 'dues', duesFile);

    expect((await school.admin.call(listInvoices, { studentId })).items).toMatchObject([
      { balance: 12_500_050 },
    ]);
  });

  test('another amount for billed dues is refused', async ({ school }) => {
    await school.enrolStudent();
    await importFile(school.admin, 'dues', duesFile);

    expect(await checkFile(school.admin, 'dues', ['Adm No,Balance', '1,500'])).toMatchObject({ refused: 1 });
  });

  test('a name that contradicts the admission number is refused', async ({ school }) => {
    await school.enrolStudent();

    expect(await checkFile(school.admin, 'dues', ['Adm No,Name,Balance', '1,Zoya Khan,500'])).toMatchObject({
      refused: 1,
    });
  });
});

describe('marks', () => {
  const marksFile = ['Adm No,Theory (50),ORAL', '1,42.5,AB'];

  async function createMarksTarget(school: School) {
    await school.enrolStudent();
    const { id } = await school.admin.call(createExam, {
      sectionId: school.section.id,
      courseId: school.course.id,
      name: 'Unit test',
      date: '2026-07-01',
      components: [
        { name: 'Theory', maxMarks: 50, outcomeWeights: {} },
        { name: 'Oral', maxMarks: 10, outcomeWeights: {} },
      ],
    });
    return { kind: 'marks' as const, examId: id };
  }

  test("scores and absences go into the exam's draft", async ({ school }) => {
    const target = await createMarksTarget(school);

    await importFile(school.teacher, target, marksFile);

    expect(await school.teacher.call(getMarkSheet, { id: target.examId })).toMatchObject({
      status: 'marking',
      marks: [{ score: 42.5 }, { absent: true }],
    });
  });

  test('a score above the maximum refuses its row', async ({ school }) => {
    const { problems } = await checkFile(school.teacher, await createMarksTarget(school), [
      'Adm No,Theory',
      '1,55',
    ]);

    expect(problems).toEqual([{ row: 2, message: 'Theory “55”: Enter 0 to 50.' }]);
  });

  test('a sheet that was submitted after the preview fails the commit', async ({ school }) => {
    const target = await createMarksTarget(school);
    await importFile(school.teacher, target, marksFile);
    const { id } = await checkFile(school.teacher, target, ['Adm No,Theory', '1,10']);
    await school.teacher.call(submitMarks, { id: target.examId });

    expect((await commitAndWait(school.teacher, id)).status).toBe('failed');
  });

  test('a teacher of another section gets 404', async ({ school }) => {
    const target = await createMarksTarget(school);
    const otherTeacher = await school.addStaff();

    expect(
      (await otherTeacher.send(createImport, target, { file: { name: 'marks.csv', content: 'Name' } }))
        .status,
    ).toBe(404);
  });
});
