import { createHash } from 'node:crypto';
import { appendToGroup } from '@chalkline/domain/collections';
import { splitIntoBatches } from './batches';
import { everyColumn, type ChangeReport } from './changeWatcher';

/** Bounds the size of the JSON text that a digest needs at one time. */
const digestBatchSize = 500;

function computeDigest(result: unknown): string {
  const hash = createHash('sha1');
  for (const batch of splitIntoBatches([result].flat(), digestBatchSize)) hash.update(JSON.stringify(batch));
  return hash.digest('base64');
}

/** Words that read columns without naming them. */
const wildcardWords = ['*', 'rowid', 'natural'];

/**
 * Reads and their results' digests. A statement counts as depending on every table and column whose
 * name is among its words, which may be more than it reads, and is never less.
 */
export class RecordedReads {
  private readonly readsBySql = new Map<string, { read: () => unknown; digest: string }[]>();

  /** `tableNames` has every table and view of the database, in lower case. */
  constructor(private readonly tableNames: string[]) {}

  record<Result>(sql: string, read: () => Result): Result {
    const result = read();
    appendToGroup(this.readsBySql, sql, { read, digest: computeDigest(result) });
    return result;
  }

  /** Whether `report` has a change that may alter the result of a read. */
  areAffectedBy(report: ChangeReport): boolean {
    return [...this.readsBySql.keys()].some((sql) => this.compareWithReport(sql, report).isAffected);
  }

  /** Repeats each read that `report` does not show to be unchanged, and returns whether all results are the same. */
  areCurrent(report: ChangeReport): boolean {
    return [...this.readsBySql].every(([sql, reads]) => {
      const { isWatched, isAffected } = this.compareWithReport(sql, report);
      return (
        (isWatched && !isAffected) || reads.every(({ read, digest }) => computeDigest(read()) === digest)
      );
    });
  }

  private compareWithReport(sql: string, report: ChangeReport) {
    const words = new Set(sql.toLowerCase().match(/\w+|\*/g));
    const tables = this.tableNames.filter((table) => words.has(table));
    const hasWildcard = wildcardWords.some((word) => words.has(word));
    const changedColumns = tables.flatMap((table) => [...(report.get(table) ?? [])]);
    return {
      isWatched: tables.every((table) => report.has(table)),
      isAffected: changedColumns.some((column) => hasWildcard || column === everyColumn || words.has(column)),
    };
  }
}
