import type { Core } from '../../context';
import { instant } from '../../time';

/** An object, or the JSON of one. */
export type AuditSnapshot = object | string;

interface Change {
  /** Record and verb, such as `invoice.waived`. */
  action: string;
  recordId: string;
  /** The record as a person would name it when searching the trail. */
  subject: string;
  before?: AuditSnapshot;
  after?: AuditSnapshot;
  reason?: string | null;
}

export type Auditable = Core & { user?: { id: string } | null; institution?: { id: string } | null };

/** Call inside the change's own transaction. */
export function audit(ctx: Auditable, { action, recordId, subject, before, after, reason }: Change): void {
  ctx.db.insert('auditTrail', {
    institutionId: ctx.institution?.id,
    actorId: ctx.user?.id,
    at: instant(ctx),
    action,
    recordId,
    subject,
    before,
    after,
    reason,
  });
}
