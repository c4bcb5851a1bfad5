import { getInputSchema, listPathParams } from './routeTable';

export interface Field {
  /** `0` stands for an array's first item, and `*` for a map's first key. */
  path: (string | number)[];
  /** JSON Schema. */
  schema;
}

function flattenSchema(unionOrSchema, path: Field['path']): Field[] {
  const schema = unionOrSchema.anyOf?.[0] ?? unionOrSchema;
  // This limit stands before a pipe, so the generated schema omits it.
  if (schema.format === 'email') schema.maxLength = 254;
  const children = Object.entries(schema.properties ?? {});
  if (schema.items) children.push([0, schema.items]);
  if (schema.additionalProperties) children.push(['*', schema.additionalProperties]);
  return [{ path, schema }, ...children.flatMap(([key, child]) => flattenSchema(child, [...path, key]))];
}

/** Every field of the route's body or query, at any depth. */
export const listFields = (route: string): Field[] => flattenSchema(getInputSchema(route), []).slice(1);

export const listPathFields = (route: string): Field[] =>
  listPathParams(route).map((name) => ({ path: [name], schema: { type: 'string', format: name } }));

/** A copy of `target` with `value` at `path`. Missing or mistyped parents are created. */
export function setField(target, [key, ...rest]: Field['path'], value: unknown) {
  if (key === undefined) return value;
  if (key === 0) {
    const [first, ...others] = Array.isArray(target) ? target : [];
    return [setField(first, rest, value), ...others];
  }
  const parent = typeof target === 'object' ? { ...target } : {};
  const name = key === '*' ? (Object.keys(parent)[0] ?? key) : key;
  return { ...parent, [name]: setField(parent[name], rest, value) };
}

export const getField = (target, path: Field['path']) => path.reduce((value, key) => value?.[key], target);
