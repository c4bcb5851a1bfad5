import { Fragment } from 'react';
import { listOwnRegisters } from '@chalkline/domain/attendance/registers';
import { getHome, type Home } from '@chalkline/domain/home';
import { getAttendancePart } from '@/components/attendance/home';
import { UnsentRegisters } from '@/components/attendance/UnsentRegisters';
import { getExamsPart } from '@/components/exams/home';
import { getFeesPart } from '@/components/fees/home';
import { getDiaryPart, getOfficePart, getStaffPart } from '@/components/home/coreParts';
import { FirstSteps } from '@/components/home/FirstSteps';
import { Greeting } from '@/components/home/Greeting';
import { RowGrid } from '@/components/home/RowGrid';
import { Shortcuts } from '@/components/home/Shortcuts';
import { TodayLessons } from '@/components/home/TodayLessons';
import { getLibraryPart } from '@/components/library/home';
import { getMessagesPart } from '@/components/messages/home';
import { getPayrollPart } from '@/components/payroll/home';
import { StudentSearch } from '@/components/students/StudentSearch';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { StatGrid } from '@/components/ui/StatGrid';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useProfileRefresh } from '@/hooks/useProfileRefresh';
import { useRead } from '@/hooks/useRead';

const homeParts = [
  getOfficePart,
  getDiaryPart,
  getFeesPart,
  getExamsPart,
  getAttendancePart,
  getMessagesPart,
  getPayrollPart,
  getLibraryPart,
  getStaffPart,
];

/** Home shows a 2×2 grid, filled in the order of `homeParts`. */
const maxStatCount = 4;

function HomeContent({ home }: { home: Home }) {
  const profile = useProfile();
  const nav = useNav();
  useProfileRefresh(home);
  const holidayName = home.attendance?.holidayName;
  const parts = homeParts.map((getPart) => getPart({ home, profile, nav }));
  const stats = parts.flatMap((part) => part.stats ?? []).filter((stat) => !!stat);
  const tasks = parts.flatMap((part) => part.tasks ?? []).filter((task) => !!task);
  return (
    <>
      {profile.user.role === 'admin' && home.headcount?.students !== 0 && <StudentSearch />}
      {home.firstSteps && <FirstSteps progress={home.firstSteps} />}
      {holidayName ? (
        <Banner {...topics.holidays} message={`Holiday today: ${holidayName}`} />
      ) : (
        home.lessons && <TodayLessons lessons={home.lessons} />
      )}
      <StatGrid stats={stats.slice(0, maxStatCount)} gradient={home.headcount !== undefined} />
      {tasks.length > 0 && (
        <Section title="To do">
          <RowGrid
            rows={tasks.map((task, index) => (
              <ListRow key={index} {...task} />
            ))}
          />
        </Section>
      )}
      <Shortcuts />
      {parts.map((part, index) => (
        <Fragment key={index}>{part.sections}</Fragment>
      ))}
    </>
  );
}

export default function HomeScreen() {
  const { user, student } = useProfile();
  // Saves a teacher's rosters, so that attendance can be marked offline.
  useRead(listOwnRegisters, user.role === 'faculty' && {});
  const read = useRead(getHome, { studentId: student?.id });
  return (
    <Screen>
      <Greeting />
      <UnsentRegisters />
      <Loaded read={read}>{(home) => <HomeContent home={home} />}</Loaded>
      {/* On a phone these are the only way to most screens, so they do not depend on this read. */}
      {read.error && !read.data && <Shortcuts />}
    </Screen>
  );
}
