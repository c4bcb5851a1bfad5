import { useState } from 'react';
import {
  deleteRegister,
  saveRegister,
  type Register,
  type RegisterEntry,
} from '@chalkline/domain/attendance/registers';
import { countStatuses, type AttendanceStatus } from '@chalkline/domain/attendance/rules';
import { formatDay } from '@chalkline/domain/dates';
import { getDraftKey, getDraftStatuses, type StatusesById } from '@/components/attendance/registerDrafts';
import { RosterRow } from '@/components/attendance/RosterRow';
import { StatusCounters } from '@/components/attendance/StatusCounters';
import { useRegister } from '@/components/attendance/useRegisters';
import { DeleteButton } from '@/components/form/ActionButton';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { confirmAndDiscard, sendOrQueueDraft, useDrafts } from '@/services/drafts';
import { toast } from '@/services/feedback';

const noChanges: StatusesById = {};

function RegisterForm({ register }: { register: Register }) {
  const { sectionId, sectionLabel, date, version, entries, markedBy } = register;
  const { user, can } = useProfile();
  const nav = useNav();
  const draftKey = getDraftKey(sectionId, date);
  const draft = useDrafts(({ drafts }) => drafts.find(({ key }) => key === draftKey));
  const draftStatuses = getDraftStatuses(draft);

  // Only tapped students are sent, so an out-of-date roster cannot undo anyone else's marks.
  const form = useForm({
    endpoint: saveRegister,
    initialValues: noChanges,
    toInput: (changes) => ({
      id: sectionId,
      sectionLabel,
      date,
      version,
      entries: entries.flatMap(({ studentId }) => {
        const status = changes[studentId] ?? draftStatuses[studentId];
        return status ? { studentId, status } : [];
      }),
    }),
    send: (input) => sendOrQueueDraft({ key: draftKey, kind: 'attendance', userId: user.id, input }),
    onSuccess(outcome) {
      toast(outcome === 'sent' ? 'Attendance saved' : 'Saved. It will be sent when you are back online.');
      nav.back();
    },
  });
  const { setFieldValue } = form.formik;
  const setStatus = (studentId: string, status: AttendanceStatus) => void setFieldValue(studentId, status);
  const getStatus = ({ studentId, status }: RegisterEntry) =>
    form.values[studentId] ?? draftStatuses[studentId] ?? (version === 0 ? 'present' : status);

  return (
    <FormScreen
      form={form}
      title={sectionLabel}
      headerActions={
        version > 0 &&
        can(deleteRegister) && (
          <DeleteButton
            iconOnly
            recordName="this register"
            endpoint={deleteRegister}
            input={{ id: sectionId, date }}
            onSuccess={() => nav.back()}
          />
        )
      }
    >
      <Stack gap={2}>
        <Text variant="title">{formatDay(date)}</Text>
        <Text muted>{markedBy ? `Marked by ${markedBy}` : 'Everyone is present until you tap.'}</Text>
      </Stack>
      {draft && (
        <Banner
          tone={draft.refusal ? 'danger' : 'warning'}
          message={draft.refusal ? 'Not sent' : 'Waiting to send'}
          detail={draft.refusal}
          action={
            <Button compact variant="danger" label="Discard" onPress={() => confirmAndDiscard(draft)} />
          }
        />
      )}
      <StatusCounters counts={countStatuses(entries.map(getStatus))} />
      <RowGroup>
        {entries.map((entry) => (
          <RosterRow key={entry.studentId} entry={entry} status={getStatus(entry)} onChange={setStatus} />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

function getClosedMessage({ holidayName, date, entries }: Register, today: string): string | undefined {
  if (holidayName) return `${formatDay(date)} is a holiday: ${holidayName}`;
  if (date > today) return 'Attendance cannot be marked for a future date';
  return entries.length === 0 ? 'This section had no students on this date' : undefined;
}

/** `date` defaults to the day on which the screen was opened. */
export default function RegisterScreen({ sectionId, date }: { sectionId: string; date?: string }) {
  const { today } = useClock();
  const [registerDate] = useState(date ?? today);
  const read = useRegister(sectionId, registerDate);
  const hasDraft = useDrafts(({ drafts }) =>
    drafts.some(({ key }) => key === getDraftKey(sectionId, registerDate)),
  );
  return (
    <LoadedScreen read={read}>
      {(register) => {
        const message = getClosedMessage(register, today);
        // A refused draft opens in the form even so, where it can be discarded.
        if (!message || hasDraft) return <RegisterForm register={register} />;
        return (
          <Screen title={register.sectionLabel}>
            <EmptyState topic={topics.attendance} message={message} />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
