import { listCourses } from '@chalkline/domain/courses';
import { listSections, type Section } from '@chalkline/domain/sections';
import { listPeople } from '@chalkline/domain/users';
import { useInstitution, useProfile } from './useProfile';
import { useAll, type Read } from './useRead';

/**
 * The caller's sections of this year, then of later ones, whose labels name their year.
 * A later section that has no students yet is only the office's concern.
 */
export function useSections(): Read<Section[]> {
  const isOffice = useProfile().user.role === 'admin';
  const { currentYear } = useInstitution();
  const read = useAll(listSections, {});
  const data = read.data && [
    ...read.data.filter(({ year }) => year === currentYear),
    ...read.data
      .filter(({ year, studentCount }) => year > currentYear && (isOffice || studentCount > 0))
      .map((each) => ({ ...each, label: `${each.label} (${each.year})` })),
  ];
  return { ...read, data };
}

/** For reports: the sections of this year and earlier ones. `section` is `selectedId`, or else the first. */
export function useReportSections(selectedId?: string) {
  const { currentYear } = useInstitution();
  const sectionsRead = useAll(listSections, {});
  const sections = sectionsRead.data?.filter(({ year }) => year <= currentYear) ?? [];
  return {
    sectionsRead,
    sections,
    section: sections.find(({ id }) => id === selectedId) ?? sections[0],
    sectionOptions: sections.map(({ id, label, year }) => ({
      value: id,
      label: year === currentYear ? label : `${label} (${year})`,
    })),
  };
}

/** Props for a Select, which say why it is empty when it is. */
function choicesOf<Item>(
  read: Read<Item[]>,
  whenNone: string,
  describe: (item: Item) => [value: string, label: string],
) {
  const error = read.data ? null : read.error;
  return {
    options: [...new Map(read.data?.map(describe))].map(([value, label]) => ({ value, label })),
    hint: read.data?.length === 0 ? whenNone : undefined,
    error: error?.message,
    onRetry: error ? () => read.refetch() : undefined,
  };
}

const noSections = 'There are no sections yet.';

export function useSectionChoices() {
  return choicesOf(useSections(), noSections, ({ id, label }) => [id, label]);
}

export function useClassChoices() {
  return choicesOf(useSections(), noSections, ({ className }) => [className, className]);
}

export function useCourseChoices() {
  return choicesOf(useAll(listCourses, {}), 'Add a course under Curriculum first.', ({ id, title, code }) => [
    id,
    `${title} (${code})`,
  ]);
}

export function useStaffChoices() {
  return choicesOf(useAll(listPeople, { role: 'staff' }), 'Add staff under People first.', ({ id, name }) => [
    id,
    name,
  ]);
}
