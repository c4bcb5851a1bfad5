import { listPeople } from '@chalkline/domain/users';
import { useSections } from '@/hooks/useChoices';
import { useProfile } from '@/hooks/useProfile';
import { useAll, type Read } from '@/hooks/useRead';
import type { Option } from '../ui/Choices';
import type { TimetableOwner } from './slots';

export type OwnerOption = Option & { owner: TimetableOwner };

const toSectionOption = (value: string, label: string): OwnerOption => ({ owner: 'section', value, label });

const toTeacherOption = ({ id, name }: { id: string; name: string }): OwnerOption => ({
  owner: 'teacher',
  value: id,
  label: name,
});

/** The timetables that the user may open, their own first. There are none until the institution has a section. */
export function useOwnerOptions(): Read<OwnerOption[]> {
  const { user, family, student } = useProfile();
  const sections = useSections();
  const staff = useAll(listPeople, user.role === 'admin' && { role: 'staff' });
  const sectionOptions = sections.data?.map(({ id, label }) => toSectionOption(id, label));

  if (family)
    return {
      ...sections,
      data: student?.sectionId ? [toSectionOption(student.sectionId, student.sectionLabel ?? '')] : [],
    };
  if (user.role === 'faculty')
    return { ...sections, data: [toTeacherOption(user), ...(sectionOptions ?? [])] };
  if (!sectionOptions?.length) return { ...sections, data: sectionOptions };
  return { ...staff, data: [...sectionOptions, ...(staff.data ?? []).map(toTeacherOption)] };
}
