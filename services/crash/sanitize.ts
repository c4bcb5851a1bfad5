export type ErrorSource = 'exception' | 'rejection' | 'render';

const builtInErrorTypes = [TypeError, RangeError, ReferenceError, SyntaxError, URIError];

// Only a position in the app's own bundle counts as a frame. The source map supplies the function's name.
const framePattern =
  /^ +at \S+ \((?:address at )?(?:\/[^()]*\/)?(index\.android\.bundle|main\.jsbundle):(\d+):(\d+)\)$/;

/** Reads past the message first, because the lines of a multi-line message can look like frames. */
function extractFrames({ stack, message }: Error): string[] {
  if (typeof stack !== 'string' || typeof message !== 'string' || !stack.includes(message)) return [];
  return stack
    .slice(stack.indexOf(message) + message.length)
    .split('\n')
    .map((line) => framePattern.exec(line))
    .flatMap((match) => (match ? [`    at anonymous (address at ${match.slice(1).join(':')})`] : []));
}

/** A new Error that keeps only the built-in type and the code positions of `thrown`, and none of its text. */
export function sanitizeError(thrown: unknown, source: ErrorSource): Error {
  const typeName = builtInErrorTypes.find((type) => thrown instanceof type)?.name ?? 'Error';
  const error = new Error(`Unhandled ${typeName} (${source})`);
  error.stack = [String(error), ...(thrown instanceof Error ? extractFrames(thrown) : [])].join('\n');
  return error;
}
