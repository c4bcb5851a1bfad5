import { listMessages } from '@chalkline/domain/messages/messages';
import { createUser, updateUser } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { UserClient } from '../../dev/apiClient';
import { test } from '../support/apiTest';
import { createEmptyInstitution, getTrustAdmin } from '../support/school';

const listSubjects = async (client: UserClient) =>
  (await client.call(listMessages, {})).items.map(({ subject }) => subject);

test('the trust administrator cannot add themselves to an institution', async ({
  school: { trustAdmin, institution },
}) => {
  const account = {
    role: 'admin',
    name: 'Tara',
    email: trustAdmin.user.email,
    institutionId: institution.id,
  };
  expect(await trustAdmin.send(createUser, account)).toMatchObject({
    status: 422,
    body: { fields: { email: expect.any(String) } },
  });
});

test("the trust administrator cannot put their own address on an administrator's account", async ({
  school: { trustAdmin, admin },
}) => {
  expect(
    (await trustAdmin.send(updateUser, { id: admin.user.id, email: trustAdmin.user.email })).status,
  ).toBe(422);
});

test.for([
  { granted: { duties: ['library'] }, changes: { duties: null }, expectedStatus: 422 },
  { granted: { active: false }, changes: { active: true }, expectedStatus: 422 },
  { granted: {}, changes: { active: false }, expectedStatus: 200 },
])(
  'the trust administrator changing their own account in an institution to $changes gets $expectedStatus',
  async ({ granted, changes, expectedStatus }, { school: { trustAdmin, addStaff } }) => {
    const { user } = await addStaff({ role: 'admin', email: trustAdmin.user.email, ...granted });
    expect((await trustAdmin.send(updateUser, { id: user.id, ...changes })).status).toBe(expectedStatus);
  },
);

test('the trust administrator may be the first administrator of a new institution', async ({ server }) => {
  const { email } = getTrustAdmin(server).user;
  const { admin } = await createEmptyInstitution(server, { admin: { name: 'Tara', email } });
  expect(admin.user.email).toBe(email);
});

test('the unlimited administrators are told when the trust adds an administrator', async ({ school }) => {
  const { trustAdmin, admin, institution } = school;
  const librarian = await school.addStaff({ role: 'admin', duties: ['library'] });
  await trustAdmin.call(createUser, { role: 'admin', name: 'Nila New', institutionId: institution.id });

  expect(await listSubjects(admin)).toEqual(['The trust added an administrator']);
  expect(await listSubjects(librarian)).toEqual([]);
});

test("the unlimited administrators are told when the trust changes an administrator's account", async ({
  school,
}) => {
  const { user } = await school.addStaff({ role: 'admin', duties: ['fees'] });
  await school.trustAdmin.call(updateUser, { id: user.id, email: 'changed@example.test' });
  expect(await listSubjects(school.admin)).toEqual(["The trust changed an administrator's account"]);
});
