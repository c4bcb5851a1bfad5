import { users } from '../support/actors';
import { defineExample, withId } from './example';

export const oversightExamples = [
  defineExample('GET /audit-entries', ['admin']),
  defineExample('GET /audit-entries', ['admin'], () => ({ q: 'Student', limit: 200 })),
  defineExample('GET /audit-entries/:id', ['admin'], withId('auditEntry')),

  defineExample('GET /failed-deliveries', ['admin']),
  defineExample('POST /failed-deliveries/:id/retry', ['admin'], withId('failedDelivery')),
  defineExample('POST /failed-deliveries/retry', ['admin']),

  defineExample('GET /me/sessions', users),
  defineExample('DELETE /me/sessions/:id', ['parent'], withId('parentSession')),
  defineExample('POST /me/sessions/end-others', users),
];
