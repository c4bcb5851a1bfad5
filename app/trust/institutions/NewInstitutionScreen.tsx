import { createInstitution } from '@chalkline/domain/institutions';
import { EmailField, PhoneField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { InstitutionFields } from '@/components/institutions/InstitutionFields';
import { Section } from '@/components/ui/Layout';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';

export default function NewInstitutionScreen() {
  const nav = useNav();
  const { today } = useClock();
  const form = useForm({
    endpoint: createInstitution,
    initialValues: {
      name: '',
      type: 'school',
      address: '',
      country: 'IN',
      currency: 'INR',
      timezone: 'Asia/Kolkata',
      currentYear: Number(today.slice(0, 4)),
      admin: { name: '', email: '', phone: '' },
    },
    successMessage: 'Institution created',
    onSuccess: ({ id }) => nav.replace('Institution', { id }),
  });
  return (
    <FormScreen form={form} submitLabel="Create and invite">
      <InstitutionFields />
      <Section title="First administrator">
        <TextField name="admin.name" label="Administrator's name" autoCapitalize="words" />
        <EmailField
          name="admin.email"
          label="Administrator's e-mail"
          hint="They get a link to set their own password."
        />
        <PhoneField name="admin.phone" label="Administrator's phone" optional />
      </Section>
    </FormScreen>
  );
}
