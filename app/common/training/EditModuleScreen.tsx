import {
  getModule,
  listAssignees,
  updateModule,
  type TrainingModule,
} from '@chalkline/domain/training/modules';
import { FormSubject } from '@/components/exams/FormSubject';
import { StudentSubsetField } from '@/components/exams/StudentSubsetField';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { ModuleFields } from '@/components/training/ModuleFields';
import { LoadedScreen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';

function EditModuleForm({
  trainingModule,
  assigneeIds,
}: {
  trainingModule: TrainingModule;
  assigneeIds: string[];
}) {
  const nav = useNav();
  const form = useForm({
    endpoint: updateModule,
    initialValues: { ...trainingModule, studentIds: trainingModule.targeted ? assigneeIds : null },
    successMessage: 'Module saved',
    onSuccess: () => nav.back(),
  });
  return (
    <FormScreen form={form}>
      <FormSubject
        topic={topics.training}
        title={trainingModule.sectionLabel}
        subtitle={trainingModule.outcomeLabel}
      />
      <ModuleFields />
      <StudentSubsetField sectionId={trainingModule.sectionId} hint="Their classmates will not see it." />
    </FormScreen>
  );
}

export default function EditModuleScreen({ id }: { id: string }) {
  const moduleRead = useRead(getModule, { id }, { snapshot: true });
  const assigneesRead = useRead(listAssignees, { id }, { snapshot: true });
  return (
    <LoadedScreen read={moduleRead}>
      {(trainingModule) => (
        <LoadedScreen read={assigneesRead}>
          {({ items }) => (
            <EditModuleForm
              trainingModule={trainingModule}
              assigneeIds={items.map((assignee) => assignee.id)}
            />
          )}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
