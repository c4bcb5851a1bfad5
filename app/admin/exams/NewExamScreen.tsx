import { createClassExams, createExam } from '@chalkline/domain/exams/exams';
import { useState } from 'react';
import { createComponentValues, omitBlankWeights } from '@/components/curriculum/WeightFields';
import { ExamFields } from '@/components/exams/ExamFields';
import { StudentSubsetField } from '@/components/exams/StudentSubsetField';
import { SubsetSectionField } from '@/components/exams/SubsetSectionField';
import { FormScreen } from '@/components/form/Form';
import { ClassField } from '@/components/form/recordFields';
import { useForm } from '@/components/form/useForm';
import { Segments } from '@/components/ui/Choices';
import { Select } from '@/components/ui/Select';
import { useCourseChoices, useSectionChoices } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';

const scopeOptions = [
  { value: false, label: 'One section' },
  { value: true, label: 'Whole class' },
];

export default function NewExamScreen({
  sectionId = '',
  courseId = '',
}: {
  sectionId?: string;
  courseId?: string;
}) {
  const nav = useNav();
  const { today } = useClock();
  const sectionChoices = useSectionChoices();
  const courseChoices = useCourseChoices();
  const [wholeClass, setWholeClass] = useState(false);
  const form = useForm({
    endpoint: wholeClass ? createClassExams : createExam,
    initialValues: {
      sectionId,
      className: '',
      courseId,
      name: '',
      date: today,
      components: [createComponentValues('Written')],
      studentIds: null,
    },
    toInput: (values) => ({ ...values, components: omitBlankWeights(values.components) }),
    successMessage: 'Exam scheduled',
    onSuccess: () => nav.back(),
  });
  const { values } = form;

  // The weights name outcomes of the previous course.
  function changeCourse(nextCourseId: string) {
    const components = values.components.map((component) => ({ ...component, outcomeWeights: {} }));
    void form.formik.setValues({ ...values, courseId: nextCourseId, components });
  }

  // The errors may name fields that the other scope does not show.
  function changeScope(nextWholeClass: boolean) {
    form.formik.setErrors({});
    setWholeClass(nextWholeClass);
  }

  return (
    <FormScreen form={form} submitLabel="Schedule">
      <Segments label="Schedule for" options={scopeOptions} value={wholeClass} onChange={changeScope} />
      {wholeClass ? <ClassField /> : <SubsetSectionField label="Section" {...sectionChoices} />}
      <Select
        {...courseChoices}
        label="Course"
        value={values.courseId}
        error={form.formik.errors.courseId ?? courseChoices.error}
        onChange={changeCourse}
      />
      <ExamFields courseId={values.courseId} />
      {!wholeClass && values.sectionId ? (
        <StudentSubsetField sectionId={values.sectionId} hint="For an elective or a retest." />
      ) : null}
    </FormScreen>
  );
}
