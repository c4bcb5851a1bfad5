import { createApplication } from '@chalkline/domain/admissions';
import { ApplicationFields } from '@/components/admissions/ApplicationFields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { useNav } from '@/hooks/useNav';

export default function NewApplicationScreen() {
  const nav = useNav();
  const form = useForm({
    endpoint: createApplication,
    initialValues: {
      applicantName: '',
      className: '',
      guardianPhone: '',
      guardianName: '',
      guardianEmail: '',
      documents: [],
      note: '',
    },
    successMessage: 'Application saved',
    onSuccess: ({ id }) => nav.replace('Application', { id }),
  });
  return (
    <FormScreen form={form}>
      <ApplicationFields />
    </FormScreen>
  );
}
