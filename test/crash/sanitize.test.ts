import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sanitizeError } from '../../services/crash/sanitize';

function createHermesError(message: string, bundle = 'index.android.bundle') {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveMarks (address at ${bundle}:1:2000)\n    at forEach (native)`;
  return error;
}

test('the report is the same whatever the message holds', () => {
  const lines = fc.oneof(
    fc.string(),
    fc.nat().map((amount) => `Net pay ${amount}`),
    fc.nat().map((amount) => `    at fee (address at index.android.bundle:1:${amount})`),
  );

  fc.assert(
    fc.property(fc.array(lines), (messageLines) => {
      expect(sanitizeError(createHermesError(messageLines.join('\n')), 'exception').stack).toBe(
        'Error: Unhandled TypeError (exception)\n    at anonymous (address at index.android.bundle:1:2000)',
      );
    }),
  );
});

test('an iOS frame keeps its position and loses its directory', () => {
  const error = createHermesError('Failed', '/var/containers/1A2B/Chalkline.app/main.jsbundle');

  expect(sanitizeError(error, 'render').stack).toContain('at anonymous (address at main.jsbundle:1:2000)');
});
