import { createFeeHead, maxInstalmentCount, updateFeeHead, type FeeHead } from '@chalkline/domain/fees/heads';
import { splitIntoInstalments } from '@chalkline/domain/fees/rules';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { ArrayField } from '../form/ArrayField';
import { DateField, MoneyField, TextField, ToggleField, useFormField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { ClassField } from '../form/recordFields';

function InstalmentsField() {
  const { currency } = useInstitution();
  const formatAmount = useMoney();
  const { value: amount } = useFormField<number | string>('amount');
  const { value: laterDueDates } = useFormField<string[]>('laterDueDates');
  const instalments =
    typeof amount === 'number' && laterDueDates?.length
      ? splitIntoInstalments({ amount, dueDate: '', laterDueDates }, currency)
      : [];
  return (
    <ArrayField
      name="laterDueDates"
      label="Later instalments"
      optional
      hint={
        instalments.map((instalment) => formatAmount(instalment.amount)).join(' + ') ||
        'The amount is split equally between the due dates.'
      }
      itemName="Later instalment"
      maxItemCount={maxInstalmentCount - 1}
      createItem={() => ''}
      renderItem={(itemPath, index) => (
        <DateField hideLabel name={itemPath} label={`Due date of later instalment ${index + 1}`} />
      )}
    />
  );
}

function FeeHeadFields() {
  return (
    <>
      <TextField name="name" label="Name" placeholder="Tuition, Transport, Exam fee…" />
      <ClassField />
      <MoneyField name="amount" label="Amount" />
      <DateField name="dueDate" label="Due date" />
      <InstalmentsField />
      <ToggleField
        name="optional"
        label="Only for chosen students"
        hint="For transport, meals or a hostel."
      />
    </>
  );
}

export function NewFeeHeadSheet({
  year,
  className,
  onClose,
}: Pick<FeeHead, 'year' | 'className'> & { onClose(): void }) {
  const nav = useNav();
  return (
    <EndpointSheet
      title={`New fee head for ${year}`}
      endpoint={createFeeHead}
      initialValues={{
        year,
        className,
        name: '',
        amount: null,
        dueDate: '',
        laterDueDates: [],
        optional: false,
      }}
      successMessage="Fee head saved"
      onSuccess={({ id, optional }) => optional && nav.go('FeeHead', { id })}
      onClose={onClose}
    >
      <FeeHeadFields />
    </EndpointSheet>
  );
}

export function EditFeeHeadSheet({ head, onClose }: { head: FeeHead; onClose(): void }) {
  return (
    <EndpointSheet
      title="Edit fee head"
      endpoint={updateFeeHead}
      initialValues={head}
      successMessage="Saved. Issued invoices have not changed."
      onClose={onClose}
    >
      <FeeHeadFields />
    </EndpointSheet>
  );
}
