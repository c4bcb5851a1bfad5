import type { AuditTopic } from '@chalkline/domain/oversight/audit';
import type { Core, Scoped } from '../../context';
import { yieldBetweenWrites } from '../../db/batches';
import { indexedWords, matchEveryWord } from '../../db/search';
import { scopedTo } from '../institutions/records';
import { describeAction } from './auditActions';
import { listChanges, rosterActions, summarizeChanges, type RecordedChange } from './auditChanges';

const batchSize = 100;

/** Returns how many rows it indexed. The trail is append-only, so the highest indexed id is the cursor. */
function indexNextBatch(core: Core): number {
  const { db } = core;
  const rows = db.all<RecordedChange & { id: number; institutionId: string; text: string }>(
    `SELECT a.id, a.institutionId, a.action, a.before AS "before:json", a.after AS "after:json",
       concat_ws(' ', a.subject, a.reason, u.name) AS text
     FROM auditTrail a LEFT JOIN users u ON u.id = a.actorId
     WHERE a.id > ? AND +a.institutionId IS NOT NULL ORDER BY a.id LIMIT ${batchSize}`,
    db.number('SELECT rowid FROM auditSearch ORDER BY rowid DESC LIMIT 1'),
  );
  if (rows.length === 0) return 0;
  const contextsByInstitution = new Map<string, Scoped>();
  db.transaction(() => {
    for (const row of rows) {
      const { id, institutionId, action, text } = row;
      const ctx = contextsByInstitution.get(institutionId) ?? scopedTo(core, institutionId);
      contextsByInstitution.set(institutionId, ctx);
      const changes = listChanges(ctx, row);
      db.run('INSERT INTO auditSummaries VALUES (?, ?)', id, summarizeChanges(changes));
      const rosterChanges = rosterActions.has(action) ? changes : [];
      // A mark sheet repeats each student's name for each component.
      const studentWords = new Set(
        rosterChanges
          .map(({ label }) => label)
          .join(' ')
          .split(' '),
      );
      const { topic, title } = describeAction(action);
      db.run(
        'INSERT INTO auditSearch (rowid, words, topic) VALUES (CAST(? AS INTEGER), ?, ?)',
        id,
        indexedWords(institutionId, [title, text, ...studentWords].join(' ')),
        indexedWords(institutionId, topic),
      );
    }
  });
  return rows.length;
}

/** Stops after `maxBatchCount` batches, so that a long backlog cannot delay a shutdown. */
export async function indexAuditTrail(core: Core, maxBatchCount = 40): Promise<void> {
  for (let batchCount = 0; batchCount < maxBatchCount; batchCount++) {
    if (indexNextBatch(core) < batchSize) return;
    await yieldBetweenWrites(core.db);
  }
}

/** A MATCH expression for `auditSearch`. Empty when there is no filter. */
export const buildAuditMatch = (institutionId: string, searchText?: string, topic?: AuditTopic) =>
  [
    searchText && `words : (${matchEveryWord(institutionId, searchText)})`,
    topic && `topic : "${indexedWords(institutionId, topic)}"`,
  ]
    .filter(Boolean)
    .join(' AND ');
