import { useState } from 'react';
import { dotted } from '@chalkline/domain/words';
import { countDecisions } from '@chalkline/domain/yearEnd/rules';
import {
  getPromotions,
  savePromotions,
  type Promotion,
  type PromotionPlan,
} from '@chalkline/domain/yearEnd/yearEnd';
import { SelectField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { Banner } from '@/components/ui/Banner';
import { LoadedScreen } from '@/components/ui/Screen';
import { Table } from '@/components/ui/Table';
import {
  decisionBadges,
  describeDecisionCounts,
  getInitialChoices,
  listDestinationOptions,
} from '@/components/yearEnd/destinations';
import { DestinationSheet } from '@/components/yearEnd/DestinationSheet';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';

function PromotionsForm({ plan }: { plan: PromotionPlan }) {
  const { section, nextSections } = plan;
  const nav = useNav();
  const [openStudent, setOpenStudent] = useState<Promotion>();
  const options = listDestinationOptions(plan);
  const initialValues = getInitialChoices(plan);

  const applyChoices = ({ sectionValue, exceptions }: typeof initialValues) =>
    plan.items.map((student): Promotion => {
      const option = options.find(({ value }) => value === (exceptions[student.studentId] ?? sectionValue));
      return { ...student, decision: option?.decision ?? null, nextSectionId: option?.nextSectionId ?? null };
    });

  const form = useForm({
    endpoint: savePromotions,
    initialValues,
    toInput: (choices) => ({ id: section.id, version: section.version, entries: applyChoices(choices) }),
    successMessage: `${section.label} decided`,
    onSuccess: () => nav.back(),
  });
  const { sectionValue } = form.values;
  const promotions = applyChoices(form.values);
  const counts = countDecisions(promotions);

  return (
    <FormScreen form={form} title={section.label} submitDisabled={counts.undecided > 0}>
      <SelectField
        name="sectionValue"
        label="The whole section"
        hint="Then tap any student who is an exception."
        options={options}
      />
      <Banner
        tone="primary"
        icon="people"
        message={describeDecisionCounts(counts) || 'This section has no students'}
      />
      <Table
        items={promotions}
        getRow={({ name, admissionNo, decision, nextSectionId }) => ({
          title: name,
          subtitle: dotted(`No. ${admissionNo}`, nextSections.find(({ id }) => id === nextSectionId)?.label),
          badge: decisionBadges[decision ?? 'undecided'],
        })}
        onItemPress={(student) => setOpenStudent(student)}
      />
      {openStudent && (
        <DestinationSheet
          studentName={openStudent.name}
          options={options}
          sectionValue={sectionValue}
          onSelect={(value) =>
            void form.formik.setFieldValue(
              `exceptions.${openStudent.studentId}`,
              value === sectionValue ? undefined : value,
            )
          }
          onClose={() => setOpenStudent(undefined)}
        />
      )}
    </FormScreen>
  );
}

export default function PromotionsScreen({ sectionId }: { sectionId: string }) {
  const read = useRead(getPromotions, { id: sectionId }, { snapshot: true });
  return <LoadedScreen read={read}>{(plan) => <PromotionsForm plan={plan} />}</LoadedScreen>;
}
