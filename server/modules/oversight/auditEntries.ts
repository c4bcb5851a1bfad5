import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { AuditEntry, FieldChange, listAuditEntries } from '@chalkline/domain/oversight/audit';
import { DateTime } from 'luxon';
import type { Scoped } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { localTime } from '../../time';
import { describeAction } from './auditActions';
import { listChanges, summarizeChanges, type RecordedChange } from './auditChanges';
import { buildAuditMatch } from './auditSearch';

interface AuditRow extends Pick<AuditEntry, 'id' | 'at' | 'action' | 'subject' | 'reason'> {
  actorId: string | null;
}

const auditColumns = 'CAST(a.id AS TEXT) AS id, a.at, a.action, a.subject, a.reason, a.actorId';

/** Each name is read once, because a page's entries have few actors. */
function loadActorNames({ db }: Scoped, rows: AuditRow[]): Map<string | null, string> {
  const actors = db.all<{ id: string; name: string }>(
    'SELECT u.id, u.name FROM json_each(?) entry CROSS JOIN users u ON u.id = entry.value',
    JSON.stringify([...new Set(rows.map(({ actorId }) => actorId))]),
  );
  return new Map(actors.map(({ id, name }) => [id, name]));
}

/** An entry's snapshots can be large, so a list reads them only where it finds no stored summary. */
function loadChanges(ctx: Scoped, entryId: string): FieldChange[] {
  const change = ctx.db.get<RecordedChange>(
    'SELECT action, before AS "before:json", after AS "after:json" FROM auditTrail WHERE id = ?',
    entryId,
  );
  return listChanges(ctx, found(change, 'Entry'));
}

function buildEntry(
  ctx: Scoped,
  row: AuditRow,
  summary: string,
  actorNames: Map<string | null, string>,
): AuditEntry {
  const { id, at, action, subject, reason } = row;
  const actorName = actorNames.get(row.actorId) ?? null;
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
    select: `${auditColumns}, stored.summary`,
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
  const actorNames = loadActorNames(ctx, items);
  return {
    items: items.map((row) =>
      buildEntry(ctx, row, row.summary ?? summarizeChanges(loadChanges(ctx, row.id)), actorNames),
    ),
    next,
  };
}

export function getAuditEntryInScope(ctx: Scoped, id: string) {
  const row = found(
    ctx.db.get<AuditRow>(
      `SELECT ${auditColumns} FROM auditTrail a WHERE a.id = ? AND a.institutionId = ?`,
      id,
      ctx.institution.id,
    ),
    'Entry',
  );
  const changes = loadChanges(ctx, row.id);
  return { ...buildEntry(ctx, row, summarizeChanges(changes), loadActorNames(ctx, [row])), changes };
}
