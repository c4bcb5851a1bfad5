import { AttendanceCalendar } from '@/components/attendance/AttendanceCalendar';
import { ChildScreen } from '@/components/students/ChildScreen';
import { useLinkedChild } from '@/components/students/useLinkedChild';
import { topics } from '@/constants/topics';

/** `studentId` names the child whom a notice is about. */
export default function AttendanceCalendarScreen({ studentId }: { studentId?: string }) {
  useLinkedChild(studentId);
  return (
    <ChildScreen topic={topics.attendance}>
      {(childId) => <AttendanceCalendar key={childId} studentId={childId} />}
    </ChildScreen>
  );
}
