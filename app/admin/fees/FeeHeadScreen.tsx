import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import {
  deleteFeeHead,
  getFeeHead,
  listFeeHeadStudents,
  setFeeHeadStudent,
  type FeeHead,
  type FeeHeadDetails,
  type FeeHeadStudent,
} from '@chalkline/domain/fees/heads';
import { splitIntoInstalments } from '@chalkline/domain/fees/rules';
import { dotted } from '@chalkline/domain/words';
import { describeLiableStudents } from '@/components/fees/describeFeeHead';
import { EditFeeHeadSheet } from '@/components/fees/FeeHeadSheet';
import { feeTopics } from '@/components/fees/labels';
import { studentIdentityColumns } from '@/components/fees/layouts';
import { ActionButton, DeleteButton } from '@/components/form/ActionButton';
import { SheetButton } from '@/components/form/Form';
import { describeStudent } from '@/components/students/studentLayout';
import type { BadgeProps } from '@/components/ui/Badge';
import { ButtonRow } from '@/components/ui/Button';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { List } from '@/components/ui/List';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { createStatusColumn } from '@/components/ui/statusColumn';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';

function getStudentBadge({ optional }: FeeHead, { applies, billed }: FeeHeadStudent): BadgeProps {
  if (!applies) return { label: optional ? 'Not chosen' : 'Exempt', tone: 'neutral', icon: 'remove-circle' };
  return billed
    ? { label: 'Billed', tone: 'success', icon: 'checkmark-circle' }
    : { label: 'To bill', tone: 'warning', icon: 'time' };
}

function HeadSummary({ head }: { head: FeeHeadDetails }) {
  const nav = useNav();
  const formatAmount = useMoney();
  const { currency } = useInstitution();
  return (
    <SummaryCard
      title={head.name}
      subtitle={dotted(head.className, String(head.year), describeLiableStudents(head))}
      topic={feeTopics.heads}
    >
      {splitIntoInstalments(head, currency).map(({ dueDate, amount }) => (
        <DetailRow key={dueDate} label={`Due ${formatDate(dueDate)}`} value={formatAmount(amount)} />
      ))}
      {head.laterDueDates.length > 0 && (
        <DetailRow emphasized label="Total" value={formatAmount(head.amount)} />
      )}
      <ButtonRow>
        <SheetButton
          variant="secondary"
          icon="create-outline"
          label="Edit"
          renderSheet={(close) => <EditFeeHeadSheet head={head} onClose={close} />}
        />
        {head.canDelete && (
          <DeleteButton
            recordName={head.name}
            endpoint={deleteFeeHead}
            input={{ id: head.id }}
            onSuccess={() => nav.back()}
          />
        )}
      </ButtonRow>
    </SummaryCard>
  );
}

function ApplyButton({
  head,
  student: { id, name, applies, billed },
}: {
  head: FeeHead;
  student: FeeHeadStudent;
}) {
  const removeLabel = head.optional ? 'Remove' : 'Exempt';
  const label = applies ? removeLabel : 'Add';
  const removedMessage = billed
    ? 'Saved. Issued invoices stay until you void or waive them.'
    : `${name} will not be billed`;
  return (
    <ActionButton
      compact
      variant="secondary"
      label={label}
      accessibilityLabel={`${label} ${name}`}
      endpoint={setFeeHeadStudent}
      input={{ id: head.id, studentId: id, applies: !applies }}
      successMessage={applies ? removedMessage : `${name} added`}
    />
  );
}

export default function FeeHeadScreen({ id }: { id: string }) {
  const [query, setQuery] = useState('');
  const headRead = useRead(getFeeHead, { id });
  const studentsRead = usePaged(listFeeHeadStudents, { id, q: query }, { keepPrevious: true });
  return (
    <LoadedScreen read={headRead}>
      {(head) => (
        <Screen narrow scrollable={false}>
          <List<FeeHeadStudent>
            read={studentsRead}
            empty={{
              topic: topics.students,
              message: query ? 'No student matches' : `No students in ${head.className} yet`,
            }}
            header={
              <>
                <HeadSummary head={head} />
                <SearchBox label="Search by name or admission no." onSearch={setQuery} />
              </>
            }
            columns={[
              ...studentIdentityColumns,
              createStatusColumn((student: FeeHeadStudent) => getStudentBadge(head, student)),
            ]}
            getRow={(student) => ({
              title: student.name,
              subtitle: dotted(describeStudent(student), getStudentBadge(head, student).label),
              topic: getStudentBadge(head, student),
            })}
            renderActions={(student) => <ApplyButton key={student.id} head={head} student={student} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
