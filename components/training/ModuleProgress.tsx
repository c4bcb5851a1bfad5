import { formatShortDate } from '@chalkline/domain/dates';
import { listAssignees, type Assignee, type TrainingModule } from '@chalkline/domain/training/modules';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useRead } from '@/hooks/useRead';
import { getAttainmentBadge } from '../outcomes/attainmentDisplay';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Layout';
import type { ListRowProps } from '../ui/ListRow';
import { EmptyState, Loaded } from '../ui/States';
import { StatGrid } from '../ui/StatGrid';
import { Table } from '../ui/Table';

function getAssigneeRow(assignee: Assignee): ListRowProps {
  const { name, admissionNo, completedOn, percentBefore, percentAfter, reachedAfter } = assignee;
  const percent = percentAfter ?? percentBefore;
  return {
    title: name,
    subtitle: dotted(
      `No. ${admissionNo}`,
      completedOn && formatShortDate(completedOn),
      percentBefore !== null && percentAfter !== null && `Was\u00a0${percentBefore}%`,
    ),
    value: percent === null ? undefined : `${percent}%`,
    badge: getAttainmentBadge({ percent: percentAfter, reached: reachedAfter }),
  };
}

function AssigneeGroup({ title, assignees }: { title: string; assignees: Assignee[] }) {
  if (assignees.length === 0) return null;
  return (
    <Section title={`${title} (${assignees.length})`}>
      <Table items={assignees} getRow={getAssigneeRow} />
    </Section>
  );
}

function AttainmentChange({ assignees }: { assignees: Assignee[] }) {
  const reassessed = assignees.filter(({ percentAfter }) => percentAfter !== null);
  if (reassessed.length === 0) {
    return (
      <Banner
        tone="info"
        message="Attainment before this module"
        detail="The change appears here once the next exam on this outcome is published."
      />
    );
  }
  const improvedCount = reassessed.filter(
    ({ percentBefore, percentAfter }) => percentBefore !== null && percentBefore < (percentAfter ?? 0),
  ).length;
  const reachedCount = reassessed.filter(({ reachedAfter }) => reachedAfter).length;
  return (
    <StatGrid
      stats={[
        {
          label: 'Improved since this module',
          value: `${improvedCount} of ${reassessed.length}`,
          topic: { icon: 'trending-up', tone: 'success' },
        },
        {
          label: 'Now reach the target',
          value: `${reachedCount} of ${reassessed.length}`,
          topic: topics.outcomes,
        },
      ]}
    />
  );
}

/** Who is left, who has completed, and each student's attainment before and after a module for an outcome. */
export function ModuleProgress({ trainingModule: { id, outcomeId } }: { trainingModule: TrainingModule }) {
  const read = useRead(listAssignees, { id });
  if (read.data?.items.length === 0)
    return <EmptyState topic={topics.students} message="No student has this module" />;
  return (
    <Loaded read={read}>
      {({ items }) => (
        <>
          {outcomeId ? <AttainmentChange assignees={items} /> : null}
          <AssigneeGroup
            title="Still to complete"
            assignees={items.filter(({ completedOn }) => !completedOn)}
          />
          <AssigneeGroup title="Completed" assignees={items.filter(({ completedOn }) => completedOn)} />
        </>
      )}
    </Loaded>
  );
}
