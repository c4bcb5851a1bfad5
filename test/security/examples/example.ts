import type { RequestOptions } from '../../../dev/apiClient';

export interface Example {
  route: string;
  /** The actors for whom the request succeeds. Written by hand, never read from the endpoint. */
  allowedActors: string[];
  /** Path parameters and input fields, side by side. */
  buildInput(ids: Record<string, string>, credentials): object;
  file?: RequestOptions['file'];
  /** Actors who get 403, not 404, although another of their role is allowed. */
  forbiddenActors?: string[];
}

/** A valid request. The access matrix, the foreign-id cases and the fuzzing are all derived from these. */
export const defineExample = (
  route: string,
  allowedActors: (string | string[])[],
  buildInput: Example['buildInput'] = () => ({}),
  options: Pick<Example, 'file' | 'forbiddenActors'> = {},
): Example => ({ route, allowedActors: [...new Set(allowedActors.flat())], buildInput, ...options });

/** The names of the fixture records that an example refers to. */
export function listIdNames({ buildInput }: Example): string[] {
  const names = new Set<string>();
  buildInput(new Proxy({}, { get: (_, name: string) => void names.add(name) }), {});
  return [...names];
}

/** Builds an input whose `id` is that of the fixture record `name`. */
export const withId =
  (name: string, fields = {}): Example['buildInput'] =>
  (ids) => ({ id: ids[name], ...fields });
