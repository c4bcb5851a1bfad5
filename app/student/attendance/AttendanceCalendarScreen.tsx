import { AttendanceCalendar } from '@/components/attendance/AttendanceCalendar';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { useLinkedChild } from '@/components/students/useLinkedChild';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';

/** `studentId` names the child whom a notice is about. */
export default function AttendanceCalendarScreen({ studentId }: { studentId?: string }) {
  const { student } = useProfile();
  useLinkedChild(studentId);
  return (
    <Screen narrow>
      <ChildSwitcher />
      {student ? (
        <AttendanceCalendar key={student.id} studentId={student.id} />
      ) : (
        <EmptyState topic={topics.attendance} message="No child is linked to this account" />
      )}
    </Screen>
  );
}
