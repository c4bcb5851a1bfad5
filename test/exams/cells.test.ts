import type { MarkSheet } from '@chalkline/domain/exams/marks';
import { expect, test } from 'vitest';
import {
  countConflicts,
  getCellKey,
  listEditedMarks,
  mergeSavedMarks,
} from '../../components/exams/markSheet/cells';

const cellKey = getCellKey('sam', 0);

const createSheet = (score: number) =>
  ({
    students: [{ id: 'sam' }],
    components: [{ name: 'Written', maxMarks: 50 }],
    marks: [{ studentId: 'sam', component: 'Written', score, absent: false }],
  }) as MarkSheet;

const createCells = (savedText: string, text: string) => ({
  [cellKey]: { text, savedText, conflicted: false },
});

test('an unedited cell takes the mark that someone else saved', () => {
  expect(mergeSavedMarks(createSheet(20), createCells('10', '10'))).toEqual(createCells('20', '20'));
});

test('an edited cell keeps its text and is a conflict when someone else saved a different mark', () => {
  const cells = mergeSavedMarks(createSheet(20), createCells('10', '30'));
  expect([cells[cellKey].text, countConflicts(cells)]).toEqual(['30', 1]);
});

test('the same mark saved by someone else is no conflict', () => {
  expect(countConflicts(mergeSavedMarks(createSheet(20), createCells('10', '20.0')))).toBe(0);
});

test('text typed while a save is in flight stays an unsaved edit', () => {
  const cells = mergeSavedMarks(createSheet(4), createCells('', '45'), true);
  expect([listEditedMarks(createSheet(4), cells)[0].score, countConflicts(cells)]).toEqual([45, 0]);
});
