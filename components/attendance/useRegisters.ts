import {
  getRegister,
  listOwnRegisters,
  listSectionDays,
  type Register,
  type SectionDay,
} from '@chalkline/domain/attendance/registers';
import { countStatuses } from '@chalkline/domain/attendance/rules';
import { useRead, type Read } from '@/hooks/useRead';
import { isRefusal } from '@/services/api/http';

/** A roster that was saved on another day stands in for `date` as an unmarked register. */
function adaptToDate(register: Register, date: string): Register {
  if (register.date === date) return register;
  const entries = register.entries.map((entry) => ({ ...entry, status: null }));
  return { ...register, date, entries, holidayName: null, markedBy: null, version: 0 };
}

const isUnreachable = ({ data, error }: Read<unknown>) => !data && error !== null && !isRefusal(error);

/** The register from the server or, when that is newer or the only one at hand, from the saved rosters. */
export function useRegister(sectionId: string, date: string): Read<Register> {
  const read = useRead(getRegister, { id: sectionId, date });
  const saved = useRead(listOwnRegisters, {}).data?.items.find((item) => item.sectionId === sectionId);
  if (!saved || isRefusal(read.error)) return read;
  // An earlier day's roster shows without waiting, because a poor signal can take until the timeout to fail.
  const prefersSaved = read.data
    ? saved.date === date && saved.version > read.data.version
    : saved.date <= date || isUnreachable(read);
  return prefersSaved ? { ...read, data: adaptToDate(saved, date) } : read;
}

const toSectionDay = ({ sectionId, sectionLabel, entries, version }: Register): SectionDay => ({
  id: sectionId,
  label: sectionLabel,
  studentCount: entries.length,
  marked: version > 0,
  meets: true,
  ...countStatuses(entries.map(({ status }) => status)),
});

/** The caller's sections on `date`. Offline they come from the saved rosters. */
export function useSectionDays(date: string): Read<SectionDay[]> & { holidayName?: string | null } {
  const read = useRead(listSectionDays, { date });
  const saved = useRead(listOwnRegisters, {}).data?.items ?? [];
  if (isUnreachable(read) && saved.length > 0) {
    const sections = saved.map((register) => toSectionDay(adaptToDate(register, date)));
    return { ...read, data: sections.sort((left, right) => Number(left.marked) - Number(right.marked)) };
  }
  return { ...read, data: read.data?.items, holidayName: read.data?.holidayName };
}
