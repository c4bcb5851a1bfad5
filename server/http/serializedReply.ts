import { z } from 'zod';

/** A reply that is already JSON text, and is sent without passing through its schema. */
export class SerializedReply<Body> {
  /** Only ties the text to its type. */
  declare readonly body?: Body;

  constructor(readonly json: string) {}
}

function buildValueSql(name: string, schema: z.core.$ZodType): string {
  if (schema instanceof z.ZodNullable) return buildValueSql(name, schema.unwrap());
  if (schema instanceof z.ZodBoolean)
    return `json(CASE "${name}:bool" <> 0 WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  const isNested = schema instanceof z.ZodArray || schema instanceof z.ZodObject;
  return isNested ? `json("${name}:json")` : `"${name}"`;
}

const objectSqlBySchema = new WeakMap<z.ZodObject, string>();

/**
 * SQL for a row as a JSON object with exactly the fields of `schema`. The row's columns are named as
 * `Db` reads them. A nested value is sent whole, so its column must hold no more than its schema names.
 */
export function getJsonObjectSql(schema: z.ZodObject): string {
  let sql = objectSqlBySchema.get(schema);
  if (!sql) {
    const pairs = Object.entries(schema.shape).map(
      ([name, field]) => `'${name}', ${buildValueSql(name, field)}`,
    );
    sql = `json_object(${pairs.join()})`;
    objectSqlBySchema.set(schema, sql);
  }
  return sql;
}
