import type { Register, RegisterEntry, saveRegister } from '@chalkline/domain/attendance/registers';
import { attendanceStatuses } from '@chalkline/domain/attendance/rules';
import { formatDate } from '@chalkline/domain/dates';
import type { Checked } from '@chalkline/domain/endpoint';
import type { Section } from '@chalkline/domain/sections';
import type { Member } from '../../context';
import { stringifyEntries } from '../../db/stringifyEntries';
import { conflict, found, invalid } from '../../http/errors';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { visibleStudent } from '../students/scope';
import { sendAbsenceNotice } from './notices';
import { buildRegister, findRegisterRow } from './registers';

type RegisterInput = Pick<Checked<typeof saveRegister>, 'date' | 'entries' | 'version'>;

const recountRegisterSql = `UPDATE attendanceRegisters SET (${attendanceStatuses.join()}) = (
  SELECT ${attendanceStatuses.map((status) => `count(*) FILTER (WHERE status = '${status}')`).join()}
  FROM attendanceEntries WHERE registerId = @id) WHERE id = @id`;

/** The entries of `register` that `entries` changes, with their new status. */
function getChangedEntries(
  ctx: Member,
  register: Register,
  entries: RegisterInput['entries'],
): RegisterEntry[] {
  const statusesById = new Map(entries.map(({ studentId, status }) => [studentId, status]));
  if (statusesById.size < entries.length) throw invalid('entries', 'List each student once');
  const rosterIds = new Set(register.entries.map(({ studentId }) => studentId));
  const unknownEntry = entries.find(({ studentId }) => !rosterIds.has(studentId));
  if (unknownEntry) {
    const { name } = visibleStudent(ctx, unknownEntry.studentId);
    throw invalid('entries', `${name} was not in ${register.sectionLabel} on ${formatDate(register.date)}.`);
  }
  return register.entries.flatMap((entry) => {
    const status = statusesById.get(entry.studentId) ?? (register.version === 0 ? 'present' : entry.status);
    return status === entry.status ? [] : { ...entry, status };
  });
}

function storeEntries({ db, user }: Member, section: Section, date: string, entries: RegisterEntry[]): void {
  const registerId = db.number(
    `INSERT INTO attendanceRegisters (sectionId, date, year, markedBy) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET markedBy = excluded.markedBy, version = version + 1 RETURNING id`,
    section.id,
    date,
    section.year,
    user.name,
  );
  const params = {
    registerId,
    date,
    year: section.year,
    entries: stringifyEntries(entries.map(({ studentId, status }) => [studentId, status])),
  };
  // Covers each section that a student has been in, so the day of a move is counted once.
  const previousRegisterIds = db.column<number>(
    `DELETE FROM attendanceEntries WHERE (registerId, studentId) IN (
       SELECT r.id, m.studentId FROM json_each(@entries) entry CROSS JOIN memberships m ON m.studentId = entry.key
       CROSS JOIN attendanceRegisters r ON r.sectionId = m.sectionId AND r.date = @date AND r.year = @year)
     RETURNING registerId`,
    params,
  );
  db.run('INSERT INTO attendanceEntries SELECT @registerId, key, value FROM json_each(@entries)', params);
  for (const id of new Set([registerId, ...previousRegisterIds])) db.run(recountRegisterSql, { id });
}

const toAuditValues = (entries: RegisterEntry[]) =>
  Object.fromEntries(entries.map(({ name, admissionNo, status }) => [`${name} (${admissionNo})`, status]));

const getAuditTarget = (section: Section, date: string) => ({
  recordId: section.id,
  subject: `${section.label}, ${formatDate(date)}`,
});

export function markAttendance(
  ctx: Member,
  section: Section,
  { date, entries, version }: RegisterInput,
): Register {
  if (date > today(ctx)) throw invalid('date', 'Attendance cannot be marked for a future date.');
  const before = buildRegister(ctx, section, date);
  if (before.holidayName) throw invalid('date', `${formatDate(date)} is a holiday: ${before.holidayName}.`);
  const changedEntries = getChangedEntries(ctx, before, entries);
  if (before.entries.length === 0) throw conflict(`${section.label} had no students on ${formatDate(date)}.`);
  // Precedes the version check, so that a retry after a lost reply succeeds.
  if (changedEntries.length === 0) return before;
  if (version !== undefined && version !== before.version) {
    throw conflict(
      `${before.markedBy ?? 'The office'} changed this register in the meantime. Check it and save again.`,
      'stale',
    );
  }

  storeEntries(ctx, section, date, changedEntries);
  if (before.version > 0) {
    const changedIds = new Set(changedEntries.map(({ studentId }) => studentId));
    audit(ctx, {
      action: 'attendance.corrected',
      ...getAuditTarget(section, date),
      before: toAuditValues(before.entries.filter(({ studentId }) => changedIds.has(studentId))),
      after: toAuditValues(changedEntries),
    });
  }
  if (date === today(ctx)) {
    for (const entry of changedEntries) if (entry.status === 'absent') sendAbsenceNotice(ctx, entry);
  }
  return buildRegister(ctx, section, date);
}

export function removeRegister(ctx: Member, section: Section, date: string): void {
  const { id } = found(findRegisterRow(ctx, section.id, date), 'Register');
  const before = toAuditValues(buildRegister(ctx, section, date).entries);
  ctx.db.run('DELETE FROM attendanceEntries WHERE registerId = ?', id);
  ctx.db.run('DELETE FROM attendanceRegisters WHERE id = ?', id);
  audit(ctx, { action: 'attendance.deleted', ...getAuditTarget(section, date), before });
}
