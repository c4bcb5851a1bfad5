import { useState } from 'react';
import type { RosterStudent } from '@chalkline/domain/exams/marks';
import { getSectionOutcome } from '@chalkline/domain/outcomes/attainment';
import { isBelowTarget } from '@chalkline/domain/outcomes/rules';
import { listModules } from '@chalkline/domain/training/modules';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useAll, useRead } from '@/hooks/useRead';
import { getStaffModuleRow } from '../training/moduleStatus';
import { Card } from '../ui/Card';
import { Section } from '../ui/Layout';
import { EmptyState, Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { formatAttainment } from './attainmentDisplay';
import { AttainmentTrend } from './AttainmentTrend';
import { EvidenceSheet } from './EvidenceSheet';

interface OutcomeDetailProps {
  sectionId: string;
  outcomeId: string;
}

interface StudentGroupProps {
  title: string;
  students: (RosterStudent & { percent: number | null })[];
  onStudentPress(student: RosterStudent): void;
}

function StudentGroup({ title, students, onStudentPress }: StudentGroupProps) {
  if (students.length === 0) return null;
  return (
    <Section title={`${title} (${students.length})`}>
      <Table
        items={[...students].sort((left, right) => (left.percent ?? 0) - (right.percent ?? 0))}
        getRow={({ name, admissionNo, percent }) => ({
          title: name,
          avatarName: name,
          subtitle: `No. ${admissionNo}`,
          value: percent === null ? undefined : formatAttainment(percent),
        })}
        onItemPress={(student) => onStudentPress(student)}
      />
    </Section>
  );
}

function AssignedModules({ sectionId, outcomeId }: OutcomeDetailProps) {
  const nav = useNav();
  const { data: modules = [] } = useAll(listModules, { sectionId, outcomeId });
  if (modules.length === 0) return null;
  return (
    <Section title="Modules for this outcome">
      <Table items={modules} getRow={getStaffModuleRow} onItemPress={({ id }) => nav.go('Module', { id })} />
    </Section>
  );
}

/** One outcome of one section: its trend, the modules assigned for it, and its students. */
export function OutcomeDetail({ sectionId, outcomeId }: OutcomeDetailProps) {
  const read = useRead(getSectionOutcome, { id: sectionId, outcomeId }, { keepPrevious: true });
  const [openStudent, setOpenStudent] = useState<RosterStudent>();
  if (read.data?.trend.length === 0)
    return <EmptyState topic={topics.outcomes} message="No published exam assesses this outcome yet" />;
  return (
    <Loaded read={read}>
      {({ code, target, trend, students }) => (
        <>
          <Card>
            <AttainmentTrend title={`Class average on ${code}`} trend={trend} target={target} />
          </Card>
          <AssignedModules sectionId={sectionId} outcomeId={outcomeId} />
          <StudentGroup
            title="Below target"
            students={students.filter(isBelowTarget)}
            onStudentPress={setOpenStudent}
          />
          <StudentGroup
            title="Not assessed"
            students={students.filter(({ percent }) => percent === null)}
            onStudentPress={setOpenStudent}
          />
          <StudentGroup
            title="Reached"
            students={students.filter(({ reached }) => reached)}
            onStudentPress={setOpenStudent}
          />
          {openStudent && (
            <EvidenceSheet
              title={openStudent.name}
              studentId={openStudent.id}
              outcomeId={outcomeId}
              onClose={() => setOpenStudent(undefined)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
