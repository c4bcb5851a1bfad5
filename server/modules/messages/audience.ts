import { isFamily } from '@chalkline/domain/access';
import type { AudiencePreview } from '@chalkline/domain/messages/audience';
import type { Member } from '../../context';
import { forbidden, found, invalid, notFound } from '../../http/errors';
import { inOwnSections, writableSection } from '../sections/scope';
import { familyUserIds, maySeeStudent, visibleStudent } from '../students/scope';
import { userInScope } from '../users/records';
import { hasRole } from '../users/search';

export type AudienceEntries = AudiencePreview['entries'];

interface Target {
  label: string;
  includesStaff?: boolean;
  sectionIds?: string[];
  userIds?: string[];
}

function resolveEveryone({ db, user, institution }: Member): Target {
  if (user.role !== 'admin') throw forbidden('Only the office can write to everyone.');
  const sectionIds = db.column('SELECT id FROM sections WHERE institutionId = ?', institution.id);
  return { label: 'Everyone', includesStaff: true, sectionIds };
}

/** For faculty, a class is narrowed to the sections that they teach. */
function resolveClass(ctx: Member, className: string): Target {
  const sections = ctx.db.all<{ id: string; className: string; label: string; allowed: boolean }>(
    `SELECT id, className, label, ${inOwnSections(ctx, 'id') ?? 'true'} AS "allowed:bool" FROM sections
     WHERE institutionId = @scope AND year = @year AND className = @className`,
    { scope: ctx.institution.id, year: ctx.institution.currentYear, className, me: ctx.user.id },
  );
  const classLabel = found(sections[0], 'Class').className;
  const allowedSections = sections.filter(({ allowed }) => allowed);
  if (allowedSections.length === 0) throw forbidden(`You do not teach ${classLabel}.`);
  const isNarrowed = allowedSections.length < sections.length;
  return {
    label: isNarrowed ? allowedSections.map(({ label }) => label).join(', ') : classLabel,
    sectionIds: allowedSections.map(({ id }) => id),
  };
}

function teachesFamilyOf(ctx: Member, userId: string): boolean {
  return ctx.db.has(
    `SELECT 1 FROM students s WHERE ${maySeeStudent(ctx)}
     AND (s.userId = @userId OR s.id IN (SELECT studentId FROM guardians WHERE userId = @userId))`,
    { userId, me: ctx.user.id },
  );
}

function resolveUser(ctx: Member, userId: string): Target {
  const user = userInScope(ctx, userId);
  if (ctx.user.role === 'faculty' && isFamily(user) && !teachesFamilyOf(ctx, userId))
    throw notFound('Person');
  if (!user.active) throw invalid('audience', `${user.name}'s account is deactivated.`);
  return { label: user.name, userIds: [userId] };
}

function resolveEntry(ctx: Member, entry: string): Target {
  const value = entry.slice(entry.indexOf(':') + 1);
  switch (entry.split(':')[0]) {
    case 'all':
      return resolveEveryone(ctx);
    case 'staff':
      return { label: 'All staff', includesStaff: true };
    case 'class':
      return resolveClass(ctx, value);
    case 'section':
      return { label: writableSection(ctx, value).label, sectionIds: [value] };
    case 'family':
      return { label: `Family of ${visibleStudent(ctx, value).name}`, userIds: familyUserIds(ctx, [value]) };
    default:
      return resolveUser(ctx, value);
  }
}

/** Checks each entry against the caller's scope. `userIds` lists each person once, and never the caller. */
export function resolveAudience(
  ctx: Member,
  audience: string[],
): { entries: AudienceEntries; userIds: string[] } {
  const targets = [...new Set(audience)].map((entry) => ({ entry, ...resolveEntry(ctx, entry) }));
  const userIds = ctx.db.column(
    `WITH roster AS (SELECT id, userId FROM students WHERE sectionId IN (SELECT value FROM json_each(@sectionIds)))
     SELECT userId FROM roster
     UNION SELECT g.userId FROM roster CROSS JOIN guardians g ON g.studentId = roster.id
     UNION SELECT u.id FROM users u WHERE @includesStaff AND u.institutionId = @scope AND ${hasRole.staff}
     UNION SELECT value FROM json_each(@userIds)
     EXCEPT SELECT @me`,
    {
      sectionIds: JSON.stringify(targets.flatMap((target) => target.sectionIds ?? [])),
      userIds: JSON.stringify(targets.flatMap((target) => target.userIds ?? [])),
      includesStaff: Number(targets.some((target) => target.includesStaff)),
      scope: ctx.institution.id,
      me: ctx.user.id,
    },
  );
  return { entries: targets.map(({ entry, label }) => ({ entry, label })), userIds };
}

export function getAudiencePreview(ctx: Member, audience: string[]): AudiencePreview {
  const { entries, userIds } = resolveAudience(ctx, audience);
  const counts = ctx.db.get<{ recipientCount: number; sms: number; email: number }>(
    `SELECT count(*) AS recipientCount, count(DISTINCT u.phone) FILTER (WHERE u.wantsSms) AS sms,
       count(DISTINCT u.email) FILTER (WHERE u.wantsEmail) AS email
     FROM json_each(?) ids CROSS JOIN users u ON u.id = ids.value WHERE u.active`,
    JSON.stringify(userIds),
  );
  const { recipientCount, ...copyCounts } = found(counts, 'Audience');
  return { entries, recipientCount, copyCounts };
}

const namesIndividuals = (entry: string) => /^(user|family):/.test(entry);

/** A stored audience as the caller may see it. A family is not told which other individuals it names. */
export function describeAudience({ user }: Member, entries: AudienceEntries) {
  const seesAll = !isFamily(user) || entries.length === 1;
  const visibleEntries = entries.filter(
    ({ entry }) => seesAll || !namesIndividuals(entry) || entry === `user:${user.id}`,
  );
  return {
    audience: visibleEntries.map(({ entry }) => entry),
    audienceLabel: visibleEntries.map(({ label }) => label).join(', ') || user.name,
  };
}
