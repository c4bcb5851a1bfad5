import { counted } from '@chalkline/domain/words';
import type { HomePart } from '@/components/home/part';
import { topics } from '@/constants/topics';
import { formatAttendancePercent } from './presentation';

export const getAttendancePart: HomePart = ({ home, profile, nav }) => {
  const { absentChildren = [], unmarkedCount = 0, percent = null } = home.attendance ?? {};
  return {
    stats: [
      profile.can({ access: ['admin:academics'] }) && {
        label: 'Attendance today',
        value: formatAttendancePercent({ percent }),
        topic: topics.attendance,
        onPress: () => nav.go('Attendance'),
      },
    ],
    tasks: [
      ...absentChildren.map(({ id, name }) => ({
        title: `${name} is marked absent today`,
        topic: { icon: 'close-circle', tone: 'danger' } as const,
        onPress: () => nav.go('AttendanceCalendar', { studentId: id }),
      })),
      unmarkedCount > 0 && {
        title: `Attendance not marked in ${counted(unmarkedCount, 'section')}`,
        topic: topics.attendance,
        onPress: () => nav.go('Attendance'),
      },
    ],
  };
};
