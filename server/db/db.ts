import { randomInt } from 'node:crypto';
import { foldText } from '@chalkline/domain/foldText';
import Database from 'better-sqlite3';
import { monotonicFactory } from 'ulid';
import { localTime } from '../time';

// `randomInt` draws on a buffer, where the default generator calls the system for each character.
const nextUlid = monotonicFactory(() => randomInt(256) / 256);
/** Ids sort in the order they were made. */
export const newId = () => nextUlid();

type Decode = (value: unknown) => unknown;

const decoders: Record<string, Decode> = {
  bool: (value) => value !== 0,
  json: (value) => JSON.parse(value as string),
};

function encode(value: unknown) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

const givenFields = (row: object) => Object.entries(row).filter(([, value]) => value !== undefined);

/** The arguments of `Db.run` that insert the defined fields of `row`. */
export function buildInsert(table: string, row: object): [sql: string, ...params: unknown[]] {
  const fields = givenFields(row);
  return [
    `INSERT INTO ${table} (${fields.map(([name]) => `"${name}"`).join()}) VALUES (${fields.map(() => '?').join()})`,
    ...fields.map(([, value]) => encode(value)),
  ];
}

function rowReader(statement: Database.Statement) {
  const columns = statement.columns().map((column) => {
    const [name = '', kind = ''] = column.name.split(':');
    return { name, decode: decoders[kind] };
  });
  statement.raw();
  return (values: unknown) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, decode }, index) => {
      const value = (values as unknown[])[index];
      row[name] = decode && value !== null ? decode(value) : value;
    });
    return row;
  };
}

/**
 * Plain SQL, each statement prepared once. Parameters are `?` values or one object of `@names`.
 * A column selected `AS "name:bool"` or `AS "name:json"` arrives decoded, under `name`.
 */
export class Db {
  readonly connection: Database.Database;
  private readonly statements = new Map<string, { statement: Database.Statement; read?: Decode }>();
  private readonly atomically: Database.Transaction<(work: () => unknown) => unknown>;
  /**
   * Set while another connection holds the write lock, when a write would block the thread.
   * Routes and jobs start after it. Code that writes after any other `await` must await this last.
   */
  externalWrite?: Promise<unknown>;

  constructor(file: string, { readonly = false } = {}) {
    this.connection = new Database(file, { readonly, timeout: 60_000 });
    if (!readonly) this.connection.pragma('journal_mode = WAL');
    for (const pragma of ['synchronous = FULL', 'foreign_keys = ON', 'temp_store = MEMORY']) {
      this.connection.pragma(pragma);
    }
    this.connection.function('foldText', { deterministic: true }, foldText);
    this.connection.function('localTime', localTime);
    this.atomically = this.connection.transaction((work) => work());
  }

  private prepared(sql: string) {
    let known = this.statements.get(sql);
    if (!known) {
      const statement = this.connection.prepare(sql);
      known = { statement, read: statement.reader ? rowReader(statement) : undefined };
      this.statements.set(sql, known);
    }
    return known;
  }

  all<Row>(sql: string, ...params: unknown[]): Row[] {
    const { statement, read } = this.prepared(sql);
    return statement.all(...params).map((values) => read?.(values) as Row);
  }

  get<Row>(sql: string, ...params: unknown[]): Row | undefined {
    const { statement, read } = this.prepared(sql);
    const values = statement.get(...params);
    return values ? (read?.(values) as Row) : undefined;
  }

  /** The first column of every row. */
  column<Value = string>(sql: string, ...params: unknown[]): Value[] {
    return (this.prepared(sql).statement.all(...params) as [Value][]).map(([value]) => value);
  }

  /** The first column of the first row. */
  value<Value = string>(sql: string, ...params: unknown[]): NoInfer<Value> | undefined {
    return (this.prepared(sql).statement.get(...params) as [Value] | undefined)?.[0];
  }

  /** A count or a sum; 0 when there is nothing to add up. */
  number(sql: string, ...params: unknown[]): number {
    return this.value<number | null>(sql, ...params) ?? 0;
  }

  has(sql: string, ...params: unknown[]): boolean {
    return this.prepared(sql).statement.get(...params) !== undefined;
  }

  /** Returns how many rows changed. */
  run(sql: string, ...params: unknown[]): number {
    return this.prepared(sql).statement.run(...params).changes;
  }

  /** The row's keys become column names, so they come from code or a schema. Undefined fields are skipped. */
  insert(table: string, row: object): void {
    this.run(...buildInsert(table, row));
  }

  /** Sets the fields that are not undefined on the row with this id. */
  update(table: string, id: string, changes: object): void {
    const fields = givenFields(changes);
    if (!fields.length) return;
    this.run(
      `UPDATE ${table} SET ${fields.map(([name]) => `"${name}" = ?`).join()} WHERE id = ?`,
      ...fields.map(([, value]) => encode(value)),
      id,
    );
  }

  /** Nests as a savepoint. The work must not be async. */
  transaction<Result>(work: () => Result): Result {
    return this.atomically.immediate(work) as Result;
  }

  /** Gives the reads of `work` one view of the data, and takes the file's read lock once for all of them. */
  readSnapshot<Result>(work: () => Result): Result {
    return this.atomically.deferred(work) as Result;
  }

  close(): void {
    this.connection.close();
  }
}
