import { listOwnRegisters } from '@chalkline/domain/attendance/registers';
import type { Slot } from '@chalkline/domain/timetable';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { useDrafts } from '@/services/drafts';
import { IconButton } from '../ui/Button';
import { getDraftKey } from './registerDrafts';

/** Solid until the section is marked. */
export function LessonAttendanceButton({ lesson: { sectionId, sectionLabel } }: { lesson: Slot }) {
  const nav = useNav();
  const { today } = useClock();
  const register = useRead(listOwnRegisters, {}).data?.items.find((item) => item.sectionId === sectionId);
  const isQueued = useDrafts(({ drafts }) => drafts.some(({ key }) => key === getDraftKey(sectionId, today)));
  const isDue = register?.date === today && register.version === 0 && !register.holidayName && !isQueued;
  return (
    <IconButton
      variant={isDue ? 'primary' : 'secondary'}
      icon={topics.attendance.icon}
      label={`Attendance for ${sectionLabel}`}
      onPress={() => nav.go('Register', { sectionId, date: today })}
    />
  );
}
