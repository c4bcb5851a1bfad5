import { createSlot, listSlots, updateSlot } from '@chalkline/domain/timetable';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import type { School } from '../support/school';
import { createSchool } from '../support/school';

/** Two slots in the same period that share no teacher, section or room. */
async function createIndependentSlots(school: School) {
  const first = {
    sectionId: school.section.id,
    day: 1,
    period: 2,
    courseId: school.course.id,
    teacherId: school.teacher.user.id,
  };
  const second = {
    ...first,
    sectionId: (await school.addSection('Class 5', 'B')).id,
    teacherId: (await school.addStaff()).user.id,
  };
  return { first, second };
}

test.for([
  { rooms: ['Lab 1', ' lab  1'], expectedStatus: 409 },
  { rooms: ['Lab 1', 'Lab 2'], expectedStatus: 200 },
  { rooms: ['', ''], expectedStatus: 200 },
])('rooms $rooms in one period return $expectedStatus', async ({ rooms, expectedStatus }, { school }) => {
  const { first, second } = await createIndependentSlots(school);
  await school.admin.call(createSlot, { ...first, room: rooms[0] });

  expect((await school.admin.send(createSlot, { ...second, room: rooms[1] })).status).toBe(expectedStatus);
});

test.for([
  { groups: ['', ''], expectedStatus: 409 },
  { groups: ['', 'Batch 2'], expectedStatus: 409 },
  { groups: ['Batch 1', 'batch 1'], expectedStatus: 409 },
  { groups: ['Batch 1', 'Batch 2'], expectedStatus: 200 },
])(
  'groups $groups of one section in one period return $expectedStatus',
  async ({ groups, expectedStatus }, { school }) => {
    const { first, second } = await createIndependentSlots(school);
    await school.admin.call(createSlot, { ...first, group: groups[0] });

    expect(
      (await school.admin.send(createSlot, { ...second, sectionId: first.sectionId, group: groups[1] }))
        .status,
    ).toBe(expectedStatus);
  },
);

test('a slot does not clash with itself', async ({ school }) => {
  const { first } = await createIndependentSlots(school);
  const { id } = await school.admin.call(createSlot, first);

  expect((await school.admin.send(updateSlot, { id, ...first, room: 'Lab 1' })).status).toBe(200);
});

test("a teacher's slots in different years do not clash", async ({ school }) => {
  const { first } = await createIndependentSlots(school);
  await school.admin.call(createSlot, first);
  const nextYearSection = await school.addSection('Class 5', 'A', 2027);

  expect((await school.admin.send(createSlot, { ...first, sectionId: nextYearSection.id })).status).toBe(200);
});

test('a room clash names the room and the section that has it', async ({ school }) => {
  const { first, second } = await createIndependentSlots(school);
  await school.admin.call(createSlot, { ...first, room: 'Lab 1' });
  expect((await school.admin.send(createSlot, { ...second, room: 'lab 1' })).body.message).toBe(
    'Clash: Lab 1 is already booked for Class 5 A on Monday, period 2.',
  );
});

test("moving a slot onto its teacher's other lesson is 409", async ({ school }) => {
  const { first, second } = await createIndependentSlots(school);
  await school.admin.call(createSlot, first);
  const { id } = await school.admin.call(createSlot, { ...second, teacherId: first.teacherId, period: 3 });
  expect((await school.admin.send(updateSlot, { id, period: first.period })).status).toBe(409);
});

test("another institution's room of the same name does not clash", async ({ server, school }) => {
  for (const institution of [school, await createSchool(server)]) {
    const { first } = await createIndependentSlots(institution);
    expect((await institution.admin.send(createSlot, { ...first, room: 'Lab 1' })).status).toBe(200);
  }
});

test.for([
  { position: { day: 0 }, expectedStatus: 422 },
  { position: { day: 7 }, expectedStatus: 422 },
  { position: { period: 0 }, expectedStatus: 422 },
  { position: { period: 11 }, expectedStatus: 422 },
  { position: { day: 6, period: 10 }, expectedStatus: 200 },
])('a slot at $position returns $expectedStatus', async ({ position, expectedStatus }, { school }) => {
  const { first } = await createIndependentSlots(school);
  expect((await school.admin.send(createSlot, { ...first, ...position })).status).toBe(expectedStatus);
});

test("a teacher's timetable holds their own lessons only", async ({ school }) => {
  const { first, second } = await createIndependentSlots(school);
  await school.admin.call(createSlot, first);
  await school.admin.call(createSlot, { ...second, sectionId: first.sectionId, period: 3 });
  expect((await school.teacher.call(listSlots, {})).items).toMatchObject([first]);
});
