import { admins, members, sectionFamilies, sectionTeachers, staff } from '../support/actors';
import { defineExample, withId } from './example';

const body = 'Bring a hat';
const senders = [admins, sectionTeachers];
const eventAudience = [...senders, sectionFamilies];
const announcementParties = ['teacher', sectionFamilies];
const notTeaching = { forbiddenActors: ['otherTeacher'] };
const buildAudience = (ids) => ({
  audience: [`section:${ids.section}`, `family:${ids.student}`, `user:${ids.parent}`],
});
const buildEvent = (ids) => ({
  ...buildAudience(ids),
  title: 'Sports day',
  start: '2026-07-20T09:00:00Z',
  end: '2026-07-20T12:00:00Z',
  venue: 'Field',
});

export const messageExamples = [
  defineExample('POST /audiences/preview', senders, buildAudience, notTeaching),
  defineExample(
    'POST /messages',
    senders,
    (ids) => ({ ...buildAudience(ids), body, channels: ['sms'] }),
    notTeaching,
  ),
  defineExample('POST /messages', staff, () => ({ audience: ['staff', 'class:Class 5'], body })),
  defineExample('POST /messages', admins, () => ({ audience: ['all'], body })),
  defineExample('GET /messages', members),
  defineExample('GET /inbox', members),
  defineExample('GET /inbox', members, () => ({ q: 'Private' })),
  defineExample('GET /inbox/status', members),
  defineExample('GET /messages/:id', announcementParties, withId('announcement')),
  defineExample('GET /messages/:id', ['teacher', 'parent'], withId('directMessage')),
  defineExample('GET /messages/:id/conversation', announcementParties, withId('announcement')),
  defineExample('GET /messages/:id/conversation', ['teacher', 'parent'], withId('reply')),
  defineExample('POST /messages/:id/read', announcementParties, withId('announcement')),
  defineExample('POST /messages/:id/replies', ['teacher', 'parent'], withId('reply', { body })),
  defineExample('POST /messages/:id/withdraw', ['teacher'], withId('announcement')),
  defineExample('GET /messages/:id/recipients', ['teacher'], withId('announcement')),
  defineExample('GET /messages/:id/delivery', ['teacher'], withId('announcement')),
  defineExample('POST /messages/:id/retry', ['teacher'], withId('announcement')),

  defineExample('GET /events', members),
  defineExample('POST /events', admins, buildEvent),
  defineExample('GET /events/:id', eventAudience, withId('event')),
  defineExample('PUT /events/:id', admins, (ids) => ({ ...buildEvent(ids), id: ids.event })),
  defineExample('DELETE /events/:id', admins, withId('event')),
  defineExample('POST /events/:id/attend', eventAudience, withId('event')),
  defineExample('GET /events/:id/attendees', admins, withId('event')),
  defineExample('GET /events/:id/calendar', eventAudience, withId('event')),
];
