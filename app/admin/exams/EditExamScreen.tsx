import { acceptsMarks, getExam, updateExam, type ExamDetail } from '@chalkline/domain/exams/exams';
import { omitBlankWeights } from '@/components/curriculum/WeightFields';
import { ExamFields } from '@/components/exams/ExamFields';
import { FormSubject } from '@/components/exams/FormSubject';
import { SiblingsField } from '@/components/exams/SiblingsField';
import { StudentSubsetField } from '@/components/exams/StudentSubsetField';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { LoadedScreen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';

function EditExamForm({ exam }: { exam: ExamDetail }) {
  const nav = useNav();
  const form = useForm({
    endpoint: updateExam,
    initialValues: { ...exam, applyToSiblings: false },
    toInput: (values) => ({ ...values, components: omitBlankWeights(values.components) }),
    successMessage: 'Exam saved',
    onSuccess: () => nav.back(),
  });
  return (
    <FormScreen form={form}>
      <FormSubject topic={topics.exams} title={exam.courseTitle} subtitle={exam.sectionLabel} />
      <SiblingsField siblingCount={exam.siblingCount} />
      <ExamFields courseId={exam.courseId} componentsFixed={exam.status !== 'scheduled'} />
      {acceptsMarks(exam) && (
        <StudentSubsetField sectionId={exam.sectionId} hint="For an elective or a retest." />
      )}
    </FormScreen>
  );
}

export default function EditExamScreen({ id }: { id: string }) {
  const read = useRead(getExam, { id }, { snapshot: true });
  return <LoadedScreen read={read}>{(exam) => <EditExamForm exam={exam} />}</LoadedScreen>;
}
