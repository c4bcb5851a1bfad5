import { listFeeHeads, updateFeeHead } from '@chalkline/domain/fees/heads';
import { createSlot } from '@chalkline/domain/timetable';
import { updateUser } from '@chalkline/domain/users';
import { suggestDestination } from '@chalkline/domain/yearEnd/rules';
import { copyFeeHeads, copySections, copyTimetables } from '@chalkline/domain/yearEnd/yearEnd';
import { expect } from 'vitest';
import { addHead } from '../fees/support';
import { test } from '../support/apiTest';
import type { School } from '../support/school';

const year = 2027;

const addSlot = ({ admin, section, course }: School, teacherId: string, period: number) =>
  admin.call(createSlot, { sectionId: section.id, day: 1, period, courseId: course.id, teacherId });

test('each copy is made once', async ({ school }) => {
  await addHead(school);
  await addSlot(school, school.teacher.user.id, 1);

  for (const endpoint of [copySections, copyFeeHeads, copyTimetables]) {
    expect(await school.admin.call(endpoint, { year })).toEqual({ copiedCount: 1, problems: [] });
    expect(await school.admin.call(endpoint, { year })).toEqual({ copiedCount: 0, problems: [] });
  }
});

test('a copied fee head is due a year later, and is not copied again once renamed', async ({ school }) => {
  const { admin } = school;
  await addHead(school, { dueDate: '2027-07-15', laterDueDates: ['2028-02-29'] });
  await admin.call(copySections, { year });
  await admin.call(copyFeeHeads, { year });
  await admin.call(updateFeeHead, {
    id: (await admin.call(listFeeHeads, { year })).items[0].id,
    name: 'Term fee',
  });

  await admin.call(copyFeeHeads, { year });

  expect((await admin.call(listFeeHeads, { year })).items).toMatchObject([
    { name: 'Term fee', dueDate: '2028-07-15', laterDueDates: ['2029-02-28'] },
  ]);
});

test('a lesson whose teacher has left is reported and not copied', async ({ school }) => {
  const { id } = (await school.addStaff()).user;
  await addSlot(school, school.teacher.user.id, 1);
  await addSlot(school, id, 2);
  await school.admin.call(updateUser, { id, active: false });
  await school.admin.call(copySections, { year });

  expect(await school.admin.call(copyTimetables, { year })).toEqual({
    copiedCount: 1,
    problems: ['Class 5 A, Monday, period 2: Choose an active member of staff'],
  });
});

test.for([
  ['Class 9', 'B', 'promote', 'Class 10 B'],
  ['Class 9', 'C', null, null],
  ['Class 10', 'A', 'graduate', null],
  ['Class 5', 'A', null, null],
  ['Nursery', 'A', null, null],
])('the suggestion for %s %s is %s', ([className, name, decision, nextSectionId]) => {
  const nextSections = ['A', 'B'].map((letter) => ({
    id: `Class 10 ${letter}`,
    className: 'Class 10',
    name: letter,
  }));

  expect(suggestDestination({ id: 'current', className, name }, nextSections)).toEqual({
    decision,
    nextSectionId,
  });
});
