import { getExam, updateExam, type ExamDetail } from '@chalkline/domain/exams/exams';
import { dotted } from '@chalkline/domain/words';
import { useRead } from '@/hooks/useRead';
import { SiblingsField } from '../exams/SiblingsField';
import { EndpointSheet } from '../form/Form';
import { Sheet } from '../ui/Sheet';
import { Loaded } from '../ui/States';
import { omitBlankWeights, WeightFields } from './WeightFields';

function WeightsForm({ exam, onClose }: { exam: ExamDetail; onClose(): void }) {
  return (
    <EndpointSheet
      title={dotted(exam.name, exam.sectionLabel)}
      endpoint={updateExam}
      initialValues={{
        id: exam.id,
        version: exam.version,
        components: exam.components,
        applyToSiblings: false,
      }}
      toInput={(values) => ({ ...values, components: omitBlankWeights(values.components) })}
      successMessage="Weights saved"
      onClose={onClose}
    >
      <SiblingsField siblingCount={exam.siblingCount} />
      <WeightFields courseId={exam.courseId} />
    </EndpointSheet>
  );
}

export function WeightsSheet({ examId, onClose }: { examId: string; onClose(): void }) {
  const read = useRead(getExam, { id: examId }, { snapshot: true });
  if (read.data) return <WeightsForm exam={read.data} onClose={onClose} />;
  return (
    <Sheet title="Outcome weights" onClose={onClose}>
      <Loaded read={read}>{() => null}</Loaded>
    </Sheet>
  );
}
