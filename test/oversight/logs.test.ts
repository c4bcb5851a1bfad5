import { serializeError } from '@chalkline/server/logging';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

function captureError(action: () => unknown) {
  try {
    return action();
  } catch (error) {
    return error;
  }
}

test.for([
  ['message', captureError(() => JSON.parse('amount=739146'))],
  ['properties', Object.assign(new Error('Refused'), { body: { amount: 739146 } })],
  ['cause', new Error('Failed', { cause: new RangeError('739146 is out of range') })],
  ['message that resembles a stack frame', new Error('Bad value:\n    at 739146')],
  ['thrown string', 'amount 739146'],
])("a value in an error's %s is not logged", ([, error]) => {
  expect(JSON.stringify(serializeError(error))).not.toContain('739146');
});

test('a database error from a worker thread is logged with its code', ({ server }) => {
  const error = captureError(() => server.db.insert('trusts', { id: 'trust', name: null }));

  expect(serializeError(structuredClone(error)).code).toBe('SQLITE_CONSTRAINT_NOTNULL');
});

test('a database error is logged with its constraint and location', ({ server }) => {
  const error = captureError(() => server.db.insert('trusts', { id: 'trust', name: null }));

  expect(serializeError(error)).toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
    message: 'NOT NULL constraint failed: trusts.name',
    stack: expect.stringContaining('logs.test.ts'),
  });
});
