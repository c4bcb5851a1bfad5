import { getSectionOutcome, type DescribedOutcome } from '@chalkline/domain/outcomes/attainment';
import { isBelowTarget } from '@chalkline/domain/outcomes/rules';
import { listStudents } from '@chalkline/domain/students';
import { createModule } from '@chalkline/domain/training/modules';
import { counted, dotted } from '@chalkline/domain/words';
import { FormSubject } from '@/components/exams/FormSubject';
import { StudentSubsetField } from '@/components/exams/StudentSubsetField';
import { SubsetSectionField } from '@/components/exams/SubsetSectionField';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { ModuleFields } from '@/components/training/ModuleFields';
import { LoadedScreen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useSectionChoices } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { useAll, useRead } from '@/hooks/useRead';

interface NewModuleFormProps {
  sectionId: string;
  studentIds: string[] | null;
  outcome?: DescribedOutcome;
}

function NewModuleForm({ sectionId, studentIds, outcome }: NewModuleFormProps) {
  const nav = useNav();
  const sectionChoices = useSectionChoices();
  const form = useForm({
    endpoint: createModule,
    initialValues: {
      sectionId,
      studentIds,
      outcomeId: outcome?.outcomeId,
      title: '',
      bodyMd: '',
      dueDate: '',
      files: [],
    },
    successMessage: 'Module posted',
    onSuccess: () => nav.back(),
  });
  const { values } = form;
  const soleAssigneeId = values.studentIds?.length === 1 ? values.studentIds[0] : undefined;
  const studentsRead = useAll(listStudents, soleAssigneeId ? { sectionId: values.sectionId } : false);
  const soleAssignee = studentsRead.data?.find(({ id }) => id === soleAssigneeId);
  return (
    <FormScreen
      form={form}
      submitLabel={values.studentIds ? `Assign to ${counted(values.studentIds.length, 'student')}` : 'Post'}
    >
      {outcome ? (
        <FormSubject
          topic={topics.outcomes}
          title="For the students below target"
          subtitle={dotted(outcome.courseTitle, outcome.code, outcome.text)}
        />
      ) : (
        <SubsetSectionField
          label="Section"
          {...sectionChoices}
          hint={soleAssignee ? `For ${soleAssignee.name} only.` : sectionChoices.hint}
        />
      )}
      <ModuleFields />
      {values.sectionId ? (
        <StudentSubsetField sectionId={values.sectionId} hint="Their classmates will not see it." />
      ) : null}
    </FormScreen>
  );
}

interface NewModuleParams {
  sectionId?: string;
  /** With `sectionId`, preselects the students below this outcome's target. */
  outcomeId?: string;
  /** With `sectionId`, preselects this student alone. */
  studentId?: string;
}

export default function NewModuleScreen({ sectionId = '', outcomeId, studentId }: NewModuleParams) {
  const read = useRead(getSectionOutcome, outcomeId ? { id: sectionId, outcomeId } : false, {
    snapshot: true,
  });
  const namedStudentIds = studentId ? [studentId] : null;
  if (!outcomeId) return <NewModuleForm sectionId={sectionId} studentIds={namedStudentIds} />;
  return (
    <LoadedScreen read={read}>
      {(outcome) => (
        <NewModuleForm
          sectionId={sectionId}
          outcome={outcome}
          studentIds={namedStudentIds ?? outcome.students.filter(isBelowTarget).map(({ id }) => id)}
        />
      )}
    </LoadedScreen>
  );
}
