import { useState, type ReactNode } from 'react';
import { staff, type Access } from '@chalkline/domain/access';
import { attendanceStaff } from '@chalkline/domain/attendance/registers';
import { formatDate } from '@chalkline/domain/dates';
import { academicStaff } from '@chalkline/domain/exams/exams';
import { issueCertificate } from '@chalkline/domain/leaving';
import { librarians } from '@chalkline/domain/library/access';
import { getStudent, type StudentRecord } from '@chalkline/domain/students';
import { capitalised } from '@chalkline/domain/words';
import { AttendanceCalendar } from '@/components/attendance/AttendanceCalendar';
import { StudentDues } from '@/components/fees/StudentDues';
import { BorrowerAccount } from '@/components/library/BorrowerAccount';
import { StudentOutcomes } from '@/components/outcomes/StudentOutcomes';
import { StudentResults } from '@/components/results/StudentResults';
import { Certificates } from '@/components/students/Certificates';
import { Guardians } from '@/components/students/Guardians';
import { MembershipActions } from '@/components/students/MembershipActions';
import { SectionHistory } from '@/components/students/SectionHistory';
import { StudentActions } from '@/components/students/StudentActions';
import { describeStudent } from '@/components/students/studentLayout';
import { StudentModules } from '@/components/training/StudentModules';
import { PhoneRow } from '@/components/people/PhoneNumber';
import { Chips } from '@/components/ui/Choices';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

function Overview({ student }: { student: StudentRecord }) {
  const { can } = useProfile();
  return (
    <>
      <Guardians student={student} />
      <StudentDues studentId={student.id} />
      <SectionHistory memberships={student.memberships} />
      <MembershipActions student={student} />
      {can(issueCertificate) && <Certificates student={student} />}
    </>
  );
}

const tabs: { name: string; access: Access; render(student: StudentRecord): ReactNode }[] = [
  { name: 'overview', access: staff, render: (student) => <Overview student={student} /> },
  { name: 'attendance', access: attendanceStaff, render: ({ id }) => <AttendanceCalendar studentId={id} /> },
  { name: 'results', access: academicStaff, render: ({ id }) => <StudentResults studentId={id} /> },
  { name: 'outcomes', access: academicStaff, render: ({ id }) => <StudentOutcomes studentId={id} /> },
  { name: 'modules', access: academicStaff, render: ({ id }) => <StudentModules studentId={id} /> },
  { name: 'library', access: librarians, render: ({ userId }) => <BorrowerAccount userId={userId} /> },
];

/** `tab` names the tab to open on. */
export default function StudentScreen({ id, tab }: { id: string; tab?: string }) {
  const allowedTabs = tabs.filter(useProfile().can);
  const [tabName, setTabName] = useState(tab);
  const activeTab = allowedTabs.find(({ name }) => name === tabName) ?? allowedTabs[0];
  const read = useRead(getStudent, { id });
  return (
    <Screen narrow>
      <Loaded read={read}>
        {(student) => (
          <>
            <SummaryCard title={student.name} subtitle={describeStudent(student)}>
              <DetailRow label="Date of birth" value={student.dob && formatDate(student.dob)} />
              <DetailRow label="E-mail" value={student.email} />
              <PhoneRow label="Phone" value={student.phone} />
              <StudentActions student={student} />
            </SummaryCard>
            {allowedTabs.length > 1 && (
              <Chips
                label="Show"
                options={allowedTabs.map(({ name }) => ({ value: name, label: capitalised(name) }))}
                value={activeTab?.name}
                onChange={setTabName}
              />
            )}
            {activeTab?.render(student)}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
