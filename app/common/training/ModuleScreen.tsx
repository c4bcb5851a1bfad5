import { useState } from 'react';
import { formatDueDate } from '@chalkline/domain/dates';
import { completeModule, deleteModule, type TrainingModule } from '@chalkline/domain/training/modules';
import { dotted } from '@chalkline/domain/words';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Attachments } from '@/components/files/Attachments';
import { ActionButton, DeleteButton } from '@/components/form/ActionButton';
import { MarkdownText } from '@/components/training/MarkdownText';
import { ModuleProgress } from '@/components/training/ModuleProgress';
import {
  formatCompletion,
  getCompletionBadge,
  getCompletionPercent,
} from '@/components/training/moduleStatus';
import { useModule } from '@/components/training/useModule';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { SummaryCard } from '@/components/ui/Details';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useOnline } from '@/hooks/useOnline';
import { useClock, useProfile } from '@/hooks/useProfile';

const tabOptions = [
  { value: 'students', label: 'Students' },
  { value: 'content', label: 'Content' },
];

function ModuleContent({ trainingModule: { bodyMd, files } }: { trainingModule: TrainingModule }) {
  return (
    <Card>
      {bodyMd ? <MarkdownText source={bodyMd} /> : <Text muted>This module has no text.</Text>}
      <Attachments urls={files} />
    </Card>
  );
}

function StudentModule({ trainingModule, studentId }: { trainingModule: TrainingModule; studentId: string }) {
  const { id, title, authorName, dueDate, completedBy } = trainingModule;
  const { today } = useClock();
  const completed = completedBy.includes(studentId);
  return (
    <Screen
      narrow
      footer={
        <ActionButton
          variant={completed ? 'secondary' : 'primary'}
          icon={completed ? 'arrow-undo' : 'checkmark'}
          label={completed ? 'Mark as not complete' : 'Mark complete'}
          endpoint={completeModule}
          input={{ id, studentId, completed: !completed }}
          successMessage={completed ? 'Marked as not complete' : 'Module completed'}
        />
      }
    >
      <SummaryCard
        topic={topics.training}
        title={title}
        subtitle={dotted(authorName, dueDate && formatDueDate(dueDate, today))}
        badge={getCompletionBadge(trainingModule, studentId, today)}
      />
      <ModuleContent trainingModule={trainingModule} />
    </Screen>
  );
}

function StaffModule({ trainingModule }: { trainingModule: TrainingModule }) {
  const { id, title, sectionLabel, authorId, authorName, dueDate, outcomeLabel } = trainingModule;
  const nav = useNav();
  const { user } = useProfile();
  // The content is saved on the device, and the students are not.
  const [tab, setTab] = useState(useOnline() ? 'students' : 'content');
  return (
    <Screen narrow>
      <SummaryCard
        topic={topics.training}
        title={title}
        subtitle={dotted(sectionLabel, authorName, dueDate && formatDueDate(dueDate))}
      >
        {outcomeLabel ? <Text muted>{`For outcome ${outcomeLabel}`}</Text> : null}
        <Text weight="semibold">{formatCompletion(trainingModule)}</Text>
        <ProgressBar label="Completion" tone="success" percent={getCompletionPercent(trainingModule)} />
        {(authorId === user.id || user.role === 'admin') && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="create-outline"
              label="Edit"
              needsConnection
              onPress={() => nav.go('EditModule', { id })}
            />
            <DeleteButton
              endpoint={deleteModule}
              input={{ id }}
              recordName="this module"
              onSuccess={() => nav.back()}
            />
          </ButtonRow>
        )}
      </SummaryCard>
      <Segments label="Show" options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'students' ? (
        <ModuleProgress trainingModule={trainingModule} />
      ) : (
        <ModuleContent trainingModule={trainingModule} />
      )}
    </Screen>
  );
}

export default function ModuleScreen({ id }: { id: string }) {
  const read = useModule(id);
  const { student } = useProfile();
  return (
    <LoadedScreen read={read}>
      {(trainingModule) =>
        student ? (
          <StudentModule trainingModule={trainingModule} studentId={student.id} />
        ) : (
          <StaffModule trainingModule={trainingModule} />
        )
      }
    </LoadedScreen>
  );
}
