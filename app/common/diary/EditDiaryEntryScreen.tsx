import { getDiaryEntry, updateDiaryEntry, type DiaryEntry } from '@chalkline/domain/diary';
import { DiaryFields } from '@/components/diary/DiaryFields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { LoadedScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';

function EditDiaryEntryForm({ entry }: { entry: DiaryEntry }) {
  const nav = useNav();
  const form = useForm({
    endpoint: updateDiaryEntry,
    initialValues: entry,
    successMessage: 'Entry saved',
    onSuccess: () => nav.back(),
  });
  return (
    <FormScreen form={form}>
      <Text muted>Posted to {entry.sectionLabel}</Text>
      <DiaryFields />
    </FormScreen>
  );
}

export default function EditDiaryEntryScreen({ id }: { id: string }) {
  const read = useRead(getDiaryEntry, { id }, { snapshot: true });
  return <LoadedScreen read={read}>{(entry) => <EditDiaryEntryForm entry={entry} />}</LoadedScreen>;
}
