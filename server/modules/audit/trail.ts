import type { Core } from '../../context';
import { instant } from '../../time';

interface Change {
  /** Record and verb, such as `invoice.waived`. */
  action: string;
  recordId: string;
  /** The record as a person would name it when searching the trail. */
  subject: string;
  before?: object;
  after?: object;
  reason?: string | null;
}

export type Auditable = Core & { user?: { id: string } | null; institution?: { id: string } | null };

/** Call inside the change's own transaction. */
export function audit(ctx: Auditable, { action, recordId, subject, before, after, reason }: Change): void {
  ctx.db.run(
    `INSERT INTO auditTrail (institutionId, actorId, at, action, recordId, subject, before, after, reason)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [ctx.institution?.id, ctx.user?.id, instant(ctx), action, recordId, subject],
    [before && JSON.stringify(before), after && JSON.stringify(after), reason],
  );
}
