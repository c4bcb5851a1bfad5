import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { AuditEntry, listAuditEntries } from '@chalkline/domain/oversight/audit';
import { DateTime } from 'luxon';
import type { Scoped } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { localTime } from '../../time';
import { describeAction } from './auditActions';
import { listChanges, summarizeChanges, type RecordedChange } from './auditChanges';
import { buildAuditMatch } from './auditSearch';

type AuditRow = RecordedChange & Pick<AuditEntry, 'id' | 'at' | 'subject' | 'actorName' | 'reason'>;

const auditColumns = `CAST(a.id AS TEXT) AS id, a.at, a.action, a.subject, a.reason,
  (SELECT name FROM users WHERE id = a.actorId) AS actorName`;

/** For `auditSummaries stored`. An entry's snapshots, which can be large, are read only if it has no stored summary. */
const summaryColumns = `stored.summary, iif(stored.id IS NULL, a.before, NULL) AS "before:json",
  iif(stored.id IS NULL, a.after, NULL) AS "after:json"`;

function buildEntry(ctx: Scoped, row: AuditRow, summary: string): AuditEntry {
  const { id, at, action, subject, actorName, reason } = row;
  const { topic, title } = describeAction(action);
  const localAt = localTime(at, ctx.institution.timezone);
  return { id, at, localAt, action, topic, title, subject, actorName, reason, summary };
}

export function searchAuditTrail(ctx: Scoped, query: Checked<typeof listAuditEntries>): Page<AuditEntry> {
  const { id: scope, timezone } = ctx.institution;
  const match = buildAuditMatch(scope, query.q, query.topic);
  const untilAt =
    query.until && DateTime.fromISO(query.until, { zone: timezone }).endOf('day').toUTC().toISO();
  const { items, next } = page<AuditRow & { summary: string | null }>(ctx.db, query, {
    select: `${auditColumns}, ${summaryColumns}`,
    from: `${match ? 'auditSearch(@match) hit CROSS JOIN auditTrail a ON a.id = hit.rowid' : 'auditTrail a'}
      LEFT JOIN auditSummaries stored ON stored.id = a.id`,
    where: [
      'a.institutionId = @scope',
      untilAt && 'a.at <= @untilAt',
      // Lets the search index skip the later rows instead of reading each of them.
      untilAt &&
        match &&
        'hit.rowid <= (SELECT max(+id) FROM auditTrail WHERE institutionId = @scope AND at <= @untilAt)',
    ],
    orderBy: match ? ['hit.rowid'] : ['a.at', 'a.id'],
    descending: true,
    params: { scope, match, untilAt },
  });
  return {
    items: items.map((row) => buildEntry(ctx, row, row.summary ?? summarizeChanges(listChanges(ctx, row)))),
    next,
  };
}

export function getAuditEntryInScope(ctx: Scoped, id: string) {
  const row = found(
    ctx.db.get<AuditRow>(
      `SELECT ${auditColumns}, a.before AS "before:json", a.after AS "after:json"
     FROM auditTrail a WHERE a.id = ? AND a.institutionId = ?`,
      id,
      ctx.institution.id,
    ),
    'Entry',
  );
  const changes = listChanges(ctx, row);
  return { ...buildEntry(ctx, row, summarizeChanges(changes)), changes };
}
