import { getFeeAccount } from '@chalkline/domain/fees/accounts';
import {
  getStudent,
  linkGuardian,
  listStudents,
  unlinkGuardian,
  updateStudent,
} from '@chalkline/domain/students';
import { updateUser } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { UserClient } from '../../dev/apiClient';
import { test } from '../support/apiTest';

test.for([getStudent, listStudents, getFeeAccount])(
  "$path gives a parent none of another guardian's contacts",
  async (endpoint, { server, school }) => {
    const { id } = await school.enrolStudent();
    const { guardians } = await school.admin.call(linkGuardian, { id, name: 'Mina', phone: '9876543210' });
    const [otherGuardian, parent] = guardians;

    const reply = JSON.stringify(await new UserClient(server, parent.userId).call(endpoint, { id }));

    expect(reply).toContain(parent.phone);
    expect(reply).not.toContain(otherGuardian.phone);
    expect(reply).not.toContain(otherGuardian.email);
  },
);

test('a date of birth cannot be corrected to a future date', async ({ school }) => {
  const { id } = await school.enrolStudent();

  expect((await school.admin.send(updateStudent, { id, dob: '2026-07-02' })).status).toBe(422);
});

test("a student's guardianPhone follows a change to the guardian's account", async ({ school }) => {
  const { id, parent } = await school.enrolStudent();

  await school.admin.call(updateUser, { id: parent.user.id, phone: '9876543210' });

  expect((await school.admin.call(getStudent, { id })).guardianPhone).toBe('+919876543210');
});

test("a student's guardianPhone is that of the earliest guardian who is still linked", async ({ school }) => {
  const { admin } = school;
  const { id, parent } = await school.enrolStudent({ guardianPhone: '9876543210' });

  const withTwo = await admin.call(linkGuardian, { id, name: 'Mina', phone: '9876543211' });
  const withSecond = await admin.call(unlinkGuardian, { id, userId: parent.user.id });
  const withNone = await admin.call(unlinkGuardian, { id, userId: withSecond.guardians[0].userId });

  expect([withTwo, withSecond, withNone].map(({ guardianPhone }) => guardianPhone)).toEqual([
    '+919876543210',
    '+919876543211',
    null,
  ]);
});

test("a student's guardianPhone ignores a change to a later guardian's account", async ({ school }) => {
  const { admin } = school;
  const { id } = await school.enrolStudent({ guardianPhone: '9876543210' });
  const { guardians } = await admin.call(linkGuardian, { id, name: 'Mina', phone: '9876543211' });

  await admin.call(updateUser, { id: guardians[1].userId, phone: '9876543212' });

  expect((await admin.call(getStudent, { id })).guardianPhone).toBe('+919876543210');
});

test.for(['admin', 'teacher'])(
  "the %s's search pages from the typed admission number to the other matches",
  async (role, { school }) => {
    for (const name of ['Chand', 'Zoya', 'bela 2', 'Asha 2']) await school.enrolStudent({ name });
    const names = [];

    let after;
    do {
      const { items, next } = await school[role].call(listStudents, { q: '2', limit: 1, after });
      names.push(...items.map(({ name }) => name));
      after = next;
    } while (after);

    expect(names).toEqual(['Zoya', 'Asha 2', 'bela 2']);
  },
);
