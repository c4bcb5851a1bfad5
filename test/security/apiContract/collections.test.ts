import { describe, expect } from 'vitest';
import { applicationFields, expectFields, institutionFields, test } from './contractTest';

const date = '2026-07-01';

/** `buildBody` has only the published fields. `replyFields` are those that the server adds. */
const collections = [
  {
    url: '/users',
    buildBody: () => ({ role: 'faculty', name: 'Omar' }),
    replyFields: 'institutionId email phone studentIds active duties',
  },
  {
    url: '/sections',
    buildBody: () => ({ className: '6', name: 'A', year: 2026 }),
    replyFields: 'institutionId',
  },
  {
    url: '/courses',
    buildBody: () => ({ code: 'E5', title: 'English', units: ['Poems'] }),
    replyFields: 'institutionId',
  },
  {
    url: '/outcomes',
    buildBody: ({ courseId }) => ({ courseId, code: 'O2', text: 'Divides' }),
    replyFields: 'target',
  },
  {
    url: '/applications',
    buildBody: () => applicationFields,
    replyFields: 'institutionId documents status note',
  },
  {
    url: '/timetable-slots',
    buildBody: ({ sectionId, courseId, teacherId }) => ({
      sectionId,
      day: 2,
      period: 3,
      courseId,
      teacherId,
      room: 'Lab',
    }),
    replyFields: 'id',
  },
  {
    url: '/diary-entries',
    caller: 'teacher',
    buildBody: ({ sectionId }) => ({ sectionId, date, title: 'Homework', body: 'Page 4' }),
    replyFields: 'authorId dueDate attachmentUrl seenBy seenCount',
  },
  {
    url: '/exams',
    buildBody: ({ sectionId, courseId, outcomeId }) => ({
      sectionId,
      courseId,
      name: 'Term 1',
      date,
      components: [{ name: 'Written', maxMarks: 50, outcomeWeights: { [outcomeId]: 1 } }],
    }),
    replyFields: 'status',
  },
  {
    url: '/modules',
    caller: 'teacher',
    buildBody: ({ sectionId }) => ({ sectionId, title: 'Revision', bodyMd: '# Read' }),
    replyFields: 'authorId files dueDate completedBy completedCount',
  },
  {
    url: '/fee-heads',
    buildBody: () => ({ className: '5', name: 'Tuition', amount: 500_000, dueDate: date }),
    replyFields: 'institutionId',
  },
  {
    url: '/books',
    buildBody: () => ({ title: 'Emma', author: 'Jane Austen' }),
    replyFields: 'institutionId isbn copies available',
  },
  {
    url: '/events',
    buildBody: () => ({
      title: 'Fair',
      start: '2026-07-20T09:00:00.000Z',
      end: '2026-07-20T12:00:00.000Z',
      venue: 'Hall',
      audience: ['all'],
    }),
    replyFields: 'institutionId attendees',
  },
];

describe.for(collections)('$url', ({ url, caller = 'admin', buildBody, replyFields }) => {
  async function createRecord(school) {
    const client = school[caller];
    const record = await client.post(url, buildBody(school.ids));
    return { client, record, recordUrl: `${url}/${record.id}` };
  }

  test('POST replies with the record', async ({ school }) => {
    const { record } = await createRecord(school);

    expect(record).toMatchObject({ id: expect.any(String), ...buildBody(school.ids) });
    expectFields(record, replyFields);
  });

  test('the list needs no filter and carries the record', async ({ school }) => {
    const { client, record } = await createRecord(school);

    const { items, next } = await client.get(url);

    expect(next).toBeNull();
    const item = items.find(({ id }) => id === record.id);
    expect(item).toMatchObject(buildBody(school.ids));
    expectFields(item, replyFields);
  });

  test('PUT accepts the whole record as it was read', async ({ school }) => {
    const { client, record, recordUrl } = await createRecord(school);

    expect(await client.put(recordUrl, await client.get(recordUrl))).toEqual({
      ...record,
      version: record.version + 1,
    });
  });

  test('PUT accepts the body of the POST', async ({ school }) => {
    const { client, recordUrl } = await createRecord(school);

    expect(await client.put(recordUrl, buildBody(school.ids))).toMatchObject(buildBody(school.ids));
  });

  test('PUT with a stale version is 409', async ({ school }) => {
    const { client, record, recordUrl } = await createRecord(school);
    await client.put(recordUrl, record);

    expect((await client.send('PUT', recordUrl, record)).statusCode).toBe(409);
  });

  test('GET after DELETE is 404', async ({ school }) => {
    const { client, recordUrl } = await createRecord(school);
    await client.delete(recordUrl);

    expect((await client.send('GET', recordUrl)).statusCode).toBe(404);
  });
});

test('an institution is listed, and saved as it was read', async ({ school: { trustAdmin } }) => {
  const { items } = await trustAdmin.get('/institutions');
  const url = `/institutions/${items[0].id}`;

  expect(await trustAdmin.put(url, await trustAdmin.get(url))).toMatchObject({
    ...institutionFields,
    trustId: expect.any(String),
  });
});

test('a student who was imported with no date of birth is saved as read', async ({ school }) => {
  const url = `/students/${school.ids.studentId}`;
  school.server.db.run('UPDATE students SET dob = NULL');

  expect(await school.admin.put(url, await school.admin.get(url))).toMatchObject({ dob: null });
});

test.for([
  '/students',
  '/invoices',
  '/payments',
  '/payroll-runs',
  '/payslips',
  '/holds',
  '/loans',
  '/messages',
])('%s lists with no filter', async (url, { school }) => {
  expect(await school.admin.get(`${url}?limit=200`)).toMatchObject({ items: expect.any(Array), next: null });
});

test('a JSON content type with no body is read as no fields', async ({ school: { admin } }) => {
  const { id } = await admin.post('/applications', applicationFields);
  const sendEmpty = async (method: string, url: string) =>
    (await admin.send(method, url, undefined, { 'content-type': 'application/json' })).statusCode;

  expect(await sendEmpty('POST', `/applications/${id}/review`)).toBe(200);
  expect(await sendEmpty('DELETE', `/applications/${id}`)).toBe(200);
});

test.for([
  { status: 400, caller: 'admin', url: '/sections', payload: '{"name":' },
  { status: 400, caller: 'admin', url: '/sections', payload: '{"__proto__":{"year":2026}}' },
  { status: 401, caller: 'anonymous', url: '/sections', payload: '{"name":' },
  { status: 403, caller: 'teacher', url: '/sections', payload: '{}' },
  { status: 404, caller: 'admin', url: '/applications/absent/accept', payload: '{}' },
  {
    status: 409,
    caller: 'admin',
    url: '/sections',
    payload: '{"className":"5","name":"A","year":2026}',
    fields: { name: '5 A already exists in 2026.' },
  },
  {
    status: 422,
    caller: 'admin',
    url: '/sections',
    payload: '{"className":"5","name":"B"}',
    fields: { year: 'Required' },
  },
])(
  '$payload to $url from $caller is an error $status',
  async ({ status, caller, url, payload, fields }, { school }) => {
    const response = await school[caller].send('POST', url, payload, { 'content-type': 'application/json' });

    expect(response.statusCode).toBe(status);
    expect(response.json()).toEqual({ code: expect.any(String), message: expect.any(String), fields });
  },
);
