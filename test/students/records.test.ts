import { getFeeAccount } from '@chalkline/domain/fees/accounts';
import { getStudent, linkGuardian, listStudents, updateStudent } from '@chalkline/domain/students';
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
