import { expect, test } from 'vitest';
import { computeSheetTotal } from '../../components/exams/markSheet/totals';

const sheet = {
  components: [
    { name: 'Written', maxMarks: 50 },
    { name: 'Oral', maxMarks: 10 },
  ],
  marks: [
    { studentId: 'asha', component: 'Written', score: 40.1 },
    { studentId: 'asha', component: 'Oral', score: 7.2 },
    { studentId: 'bina', component: 'Written', score: 29.7 },
    { studentId: 'bina', component: 'Oral', score: null },
  ],
};

test("a student's total adds decimal scores exactly", () => {
  expect(computeSheetTotal(sheet, 'asha')).toMatchObject({ score: 47.3, maxMarks: 60 });
});

test("the sheet's percentage leaves out absences", () => {
  expect(computeSheetTotal(sheet).percent).toBe(70);
});
