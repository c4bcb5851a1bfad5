import { testPassword } from '../../support/school';
import { getFileUrl } from '../fixtures/office';
import { admins, admissions, everyone, staff, users } from '../support/actors';
import { defineExample, withId } from './example';

const managers = ['admin', 'trustAdmin'];
const person = { name: 'Nila New', email: 'nila@example.test', phone: '9876543210' };
const password = 'another-horse-7';

export const accountExamples = [
  defineExample('GET /health', everyone),
  defineExample('GET /openapi.json', everyone),

  defineExample('POST /auth/login', everyone, (_, { email }) => ({ email, password: testPassword })),
  defineExample('POST /auth/otp/request', everyone, (_, { phone }) => ({ phone })),
  defineExample('POST /auth/otp/verify', everyone, (_, { phone, code }) => ({ phone, code })),
  defineExample('POST /auth/refresh', everyone, (ids, { refreshToken }) => ({
    refreshToken,
    userId: ids.teacher,
  })),
  defineExample('POST /auth/switch', ['teacher'], (ids) => ({ userId: ids.teacher })),
  defineExample('POST /auth/logout', [users, 'unlinked']),
  defineExample('POST /auth/password/forgot', everyone, (_, { email }) => ({ email })),
  defineExample('POST /auth/password/set', everyone, (_, { linkToken }) => ({ token: linkToken, password })),
  defineExample('POST /auth/password/change', users, () => ({ currentPassword: testPassword, password })),
  defineExample('GET /me', users),
  defineExample('PUT /me', users, () => ({ pushToken: 'device-1', notifications: { sms: false } })),

  defineExample('GET /institutions', ['trustAdmin']),
  defineExample('GET /locale-options', ['admin', 'trustAdmin']),
  defineExample('POST /institutions', ['trustAdmin'], () => ({
    name: 'Hill College',
    type: 'college',
    currency: 'INR',
    timezone: 'Asia/Kolkata',
    country: 'IN',
    currentYear: 2026,
    admin: person,
  })),
  defineExample('GET /institutions/:id', [admins, 'trustAdmin'], withId('institution')),
  defineExample(
    'PUT /institutions/:id',
    managers,
    withId('institution', { bellTimes: [{ period: 1, start: '09:00', end: '09:40' }] }),
  ),
  defineExample('PUT /institutions/:id', ['admin'], (ids) => ({
    id: ids.institution,
    logoUrl: getFileUrl(ids.adminUpload),
  })),

  defineExample('GET /people', staff),
  defineExample('GET /users', managers),
  defineExample('GET /users', managers, (ids) => ({ institutionId: ids.institution, role: 'student' })),
  defineExample('POST /users', managers, (ids) => ({
    ...person,
    role: 'admin',
    duties: ['fees'],
    institutionId: ids.institution,
  })),
  defineExample('GET /users/:id', managers, withId('limitedAdmin')),
  defineExample('GET /users/:id', ['admin'], withId('parent')),
  defineExample('PUT /users/:id', managers, withId('limitedAdmin', { duties: null })),
  defineExample('PUT /users/:id', ['admin'], withId('teacher', person)),
  defineExample('DELETE /users/:id', ['admin'], withId('unusedUser')),
  defineExample('GET /users/:id/invites', admissions, withId('parent')),
  defineExample('GET /users/:id/invites', managers, withId('limitedAdmin')),
  defineExample('POST /users/:id/invites', admissions, withId('parent')),
  defineExample('POST /users/:id/invites', ['admin'], withId('teacher')),
  defineExample('GET /pending-invites', admissions),
  defineExample('POST /pending-invites/send', admissions, () => ({ group: 'families' })),
  defineExample('POST /pending-invites/send', ['admin'], () => ({ group: 'staff' })),
];
