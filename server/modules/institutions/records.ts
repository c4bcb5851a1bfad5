import type { Institution } from '@chalkline/domain/institutions';
import type { Caller, Core, Scoped } from '../../context';
import { found, notFound } from '../../http/errors';

export const institutionColumns = `id, trustId, name, type, currency, timezone, country, currentYear, address,
  logoUrl, bellTimes AS "bellTimes:json", version`;

/** Checks no scope: for ids that come from the database or the token. */
export const institutionById = ({ db }: Core, id: string) =>
  found(
    db.get<Institution>(`SELECT ${institutionColumns} FROM institutions WHERE id = ?`, id),
    'Institution',
  );

export function institutionInScope(ctx: Caller, id: string): Institution {
  if (ctx.institution && ctx.institution.id !== id) throw notFound('Institution');
  return institutionById(ctx, id);
}

/** The context in which a job or a webhook works on one institution's records. */
export const scopedTo = (core: Core, institutionId: string): Scoped => ({
  ...core,
  institution: institutionById(core, institutionId),
});
