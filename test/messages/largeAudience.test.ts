import { listRecipients, markMessageRead, sendMessage } from '@chalkline/domain/messages/messages';
import { newId } from '@chalkline/server/db/db';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

test('the unread recipients of a large audience are listed once each, by name', async ({
  server: { db },
  school: { admin, teacher, enrolStudent },
}) => {
  await enrolStudent();
  const { institutionId } = admin.user;
  const names = Array.from({ length: 600 }, (_, index) => `Teacher ${String(index % 250).padStart(3, '0')}`);
  db.transaction(() => {
    for (const name of names) db.insert('users', { id: newId(), institutionId, role: 'faculty', name });
  });
  const { id } = await admin.call(sendMessage, { audience: ['staff'], body: 'Staff meeting at four' });
  await teacher.call(markMessageRead, { id });

  const recipients = [];
  let after;
  do {
    const { items, next } = await admin.call(listRecipients, { id, filter: 'unread', limit: 200, after });
    recipients.push(...items);
    after = next;
  } while (after);

  expect(recipients.map(({ name }) => name)).toEqual(names.sort());
  expect(new Set(recipients.map((recipient) => recipient.id)).size).toBe(600);
});
