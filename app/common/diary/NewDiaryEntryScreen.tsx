import { createDiaryEntry } from '@chalkline/domain/diary';
import { DiaryFields } from '@/components/diary/DiaryFields';
import { FormScreen } from '@/components/form/Form';
import { SectionField } from '@/components/form/recordFields';
import { useForm } from '@/components/form/useForm';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { sendOrQueueDraft, useDrafts } from '@/services/drafts';
import { toast } from '@/services/feedback';

export default function NewDiaryEntryScreen({
  sectionId = '',
  draftKey,
}: {
  sectionId?: string;
  draftKey?: string;
}) {
  const { user } = useProfile();
  const { today } = useClock();
  const nav = useNav();
  const editedDraft = useDrafts((state) => state.drafts.find(({ key }) => key === draftKey));
  const form = useForm({
    endpoint: createDiaryEntry,
    initialValues: {
      sectionId,
      date: today,
      title: '',
      body: '',
      dueDate: '',
      attachmentUrl: null,
      ...editedDraft?.input,
    },
    // An edited draft keeps its key, so it cannot be posted twice if it was sent in the meantime.
    send: (input, key) => sendOrQueueDraft({ key: draftKey ?? key, kind: 'diary', userId: user.id, input }),
    onSuccess(outcome) {
      toast(outcome === 'sent' ? 'Entry posted' : 'Saved. It will be sent when you are back online.');
      nav.back();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Post">
      <SectionField />
      <DiaryFields autoFocus={sectionId !== ''} />
    </FormScreen>
  );
}
