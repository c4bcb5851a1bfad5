import * as api from '@chalkline/domain/events/events';
import { createEvent, updateEvent } from '@chalkline/domain/events/events';
import { getHome } from '@chalkline/domain/home';
import { listMessages } from '@chalkline/domain/messages/messages';
import fc from 'fast-check';
import { expect } from 'vitest';
import { updateUser } from '@chalkline/domain/users';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';

const sportsDay = {
  title: 'Sports day',
  start: '2026-07-15T03:30:00.000Z',
  end: '2026-07-15T07:30:00.000Z',
  venue: 'Ground',
  audience: ['all'],
};

const addEvent = ({ admin }, overrides = {}) => admin.call(api.createEvent, { ...sportsDay, ...overrides });
const listTitles = async (client, query = {}) =>
  (await client.call(api.listEvents, query)).items.map(({ title }) => title);

test("a time without an offset is the institution's", async ({ school }) => {
  expect(
    await addEvent(school, { start: '2026-07-15T09:00', end: '2026-07-15T09:30:00+02:00' }),
  ).toMatchObject({
    ...sportsDay,
    localEnd: '2026-07-15T13:00:00',
  });
});

test('an end before the start is 422, on create and on edit', async ({ school }) => {
  const end = '2026-07-15T03:29:00Z';
  const { id } = await addEvent(school);

  expect((await school.admin.send(api.createEvent, { ...sportsDay, end })).status).toBe(422);
  expect((await school.admin.send(api.updateEvent, { id, end })).status).toBe(422);
});

test('a month holds the events that overlap it in local time', async ({ school }) => {
  await addEvent(school, { title: 'Camp', start: '2026-03-30T09:00', end: '2026-04-02T09:00' });
  await addEvent(school, { title: 'Stargazing', start: '2026-03-31T18:45:00Z', end: '2026-03-31T20:00:00Z' });

  expect(await listTitles(school.admin, { month: '2026-03' })).toEqual(['Camp']);
  expect(await listTitles(school.admin, { month: '2026-04' })).toEqual(['Camp', 'Stargazing']);
});

test('people see only the events whose audience includes them', async ({ server, school }) => {
  const student = await school.enrolStudent();
  const senior = await school.enrolStudent({ sectionId: (await school.addSection('Class 6', 'A')).id });
  const entries = [
    'all',
    'staff',
    'class:class 5',
    `section:${senior.sectionId}`,
    `family:${student.id}`,
    `user:${senior.userId}`,
  ];
  for (const entry of entries) await addEvent(school, { title: entry.split(':')[0], audience: [entry] });

  expect(await listTitles(student.parent)).toEqual(['all', 'class', 'family']);
  expect(await listTitles(senior.client)).toEqual(['all', 'section', 'user']);
  expect(await listTitles(school.teacher)).toEqual(['all', 'staff', 'class']);
  expect(await listTitles((await createSchool(server, { name: 'Other School' })).teacher)).toEqual([]);
});

test('someone outside the audience cannot attend or download an event', async ({ school }) => {
  const { parent } = await school.enrolStudent();
  const { id } = await addEvent(school, { audience: ['staff'] });

  expect((await parent.send(api.attendEvent, { id })).status).toBe(404);
  expect((await parent.send(api.downloadEventCalendar, { id })).status).toBe(404);
});

test('attending twice counts once, and can be undone', async ({ school }) => {
  const { id } = await addEvent(school);
  await school.teacher.call(api.attendEvent, { id });

  expect((await school.teacher.call(api.attendEvent, { id })).attendeeCount).toBe(1);
  expect((await school.teacher.call(api.attendEvent, { id, attending: false })).attendeeCount).toBe(0);
});

test('only the office sees who else attends', async ({ school }) => {
  const { parent } = await school.enrolStudent();
  const { id } = await addEvent(school);
  await parent.call(api.attendEvent, { id });

  expect((await school.admin.call(api.listAttendees, { id })).items).toMatchObject([{ id: parent.user.id }]);
  expect((await school.teacher.call(api.getEvent, { id })).attendees).toEqual([]);
});

test('attendees are told of a new venue and of a cancellation, but not of a new title', async ({
  school,
}) => {
  const { id } = await addEvent(school);
  await school.teacher.call(api.attendEvent, { id });

  await school.admin.call(api.updateEvent, { id, title: 'Games' });
  await school.admin.call(api.updateEvent, { id, venue: 'Hall' });
  await school.admin.call(api.deleteEvent, { id });

  expect((await school.teacher.call(listMessages, {})).items.map(({ body }) => body)).toEqual([
    'Games (Wednesday, 15 Jul, 9:00 am – 1:00 pm) is cancelled.',
    'Games is now on Wednesday, 15 Jul, 9:00 am – 1:00 pm, at Hall.',
  ]);
});

test('Home lists events until they end', async ({ school }) => {
  await addEvent(school);
  await addEvent(school, { title: 'Over', start: '2026-07-01T08:00', end: '2026-07-01T09:59' });
  await addEvent(school, { title: 'Running', start: '2026-07-01T08:00', end: '2026-07-01T10:01' });

  const { upcomingEvents } = (await school.teacher.call(getHome, {})).messages;

  expect(upcomingEvents.map(({ title }) => title)).toEqual(['Running', 'Sports day']);
});

test('the calendar file holds the instants', async ({ school }) => {
  const { id } = await addEvent(school);

  const { headers, body } = await school.teacher.send(api.downloadEventCalendar, { id });

  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  expect(String(body)).toContain('DTSTART:20260715T033000Z\r\nDTEND:20260715T073000Z\r\nSUMMARY:Sports day');
});

test('no typed text adds a property to the calendar file', async ({ school }) => {
  async function listPropertyNames(text: string) {
    const { id } = await addEvent(school, { title: text, venue: text, description: text });
    const file = String(await school.admin.call(api.downloadEventCalendar, { id }));
    return file
      .replaceAll('\r\n ', '')
      .split(/\r\n|\r|\n/)
      .map((line) => line.split(':')[0]);
  }
  const expectedNames = await listPropertyNames('Plain');
  const fragments = fc.constantFrom('\r', '\n', '\r\n', 'END:VEVENT', 'URL:x', ';', ',', '\\', '"', 'क्रीडा');

  await fc.assert(
    fc.asyncProperty(fc.array(fragments, { maxLength: 12 }), async (parts) => {
      expect(await listPropertyNames(`A${parts.join('')}Z`)).toEqual(expectedNames);
    }),
    { numRuns: 30 },
  );
});

test('an event that names a deactivated person can still be edited', async ({
  school: { admin, teacher },
}) => {
  const audience = [`user:${teacher.user.id}`];
  const fields = { title: 'Review', start: '2026-07-10T09:00', end: '2026-07-10T10:00', venue: '', audience };
  const { id } = await admin.call(createEvent, fields);
  await admin.call(updateUser, { id: teacher.user.id, active: false });

  const event = await admin.call(updateEvent, { id, audience: [...audience, 'staff'] });

  expect(event.audienceLabel).toBe('Tina Teacher, All staff');
});
