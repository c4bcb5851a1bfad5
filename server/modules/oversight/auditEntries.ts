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
  a.before AS "before:json", a.after AS "after:json", (SELECT name FROM users WHERE id = a.actorId) AS actorName`;

function buildEntry(ctx: Scoped, row: AuditRow) {
  const changes = listChanges(ctx, row);
  return Object.assign(row, describeAction(row.action), {
    localAt: localTime(row.at, ctx.institution.timezone),
    summary: summarizeChanges(changes),
    changes,
  });
}

export function searchAuditTrail(ctx: Scoped, query: Checked<typeof listAuditEntries>): Page<AuditEntry> {
  const { id: scope, timezone } = ctx.institution;
  const match = buildAuditMatch(scope, query.q, query.topic);
  const untilAt =
    query.until && DateTime.fromISO(query.until, { zone: timezone }).endOf('day').toUTC().toISO();
  const { items, next } = page<AuditRow>(ctx.db, query, {
    select: auditColumns,
    from: match ? 'auditSearch(@match) hit CROSS JOIN auditTrail a ON a.id = hit.rowid' : 'auditTrail a',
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
  return { items: items.map((row) => buildEntry(ctx, row)), next };
}

export function getAuditEntryInScope(ctx: Scoped, id: string) {
  const row = ctx.db.get<AuditRow>(
    `SELECT ${auditColumns} FROM auditTrail a WHERE a.id = ? AND a.institutionId = ?`,
    id,
    ctx.institution.id,
  );
  return buildEntry(ctx, found(row, 'Entry'));
}
