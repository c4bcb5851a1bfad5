import { useState } from 'react';
import {
  commitImport,
  deleteImport,
  getImport,
  isRunning,
  recheckImport,
  rowOutcomes,
  type ImportRecord,
} from '@chalkline/domain/imports/imports';
import { kindDefinitions } from '@chalkline/domain/imports/kinds';
import { counted } from '@chalkline/domain/words';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ActionButton } from '@/components/form/ActionButton';
import { ColumnsSheet } from '@/components/imports/ColumnsSheet';
import { PendingInvites } from '@/components/imports/PendingInvites';
import { kindTopics, outcomeBadges, statusBadges } from '@/components/imports/presentation';
import { PreviewList } from '@/components/imports/PreviewList';
import { ReadingCard } from '@/components/imports/ReadingCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SummaryCard } from '@/components/ui/Details';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { StatGrid } from '@/components/ui/StatGrid';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { toastSaveFailure } from '@/services/feedback';

const pollIntervalMs = 400;

/** Polls while it is mounted, which also updates the screen's own read. */
function ImportProgress({ record: { id, status, progressPercent } }: { record: ImportRecord }) {
  useRead(getImport, { id }, { everyMs: pollIntervalMs });
  return (
    <>
      <ProgressBar label={statusBadges[status].label} percent={progressPercent} />
      <Text muted>
        {status === 'checking'
          ? 'Checking the rows. Nothing is stored yet.'
          : 'Storing the rows. This carries on if you leave the screen.'}
      </Text>
    </>
  );
}

function ViewRecordsButton({ record: { kind, examId } }: { record: ImportRecord }) {
  const nav = useNav();
  const actionsByKind = {
    students: { label: 'View students', onPress: () => nav.go('Students') },
    staff: { label: 'View payroll', onPress: () => nav.go('Payroll') },
    books: { label: 'View library', onPress: () => nav.go('Library') },
    dues: { label: 'View invoices', onPress: () => nav.go('Invoices') },
    marks: { label: 'Open mark sheet', onPress: () => examId && nav.go('MarkSheet', { id: examId }) },
  };
  return <Button {...actionsByKind[kind]} />;
}

function ImportActions({ record }: { record: ImportRecord }) {
  const nav = useNav();
  const commit = useWrite(commitImport);
  const { id, status } = record;
  const changedRowCount = record.created + record.updated;
  if (status === 'done') return <ViewRecordsButton record={record} />;
  return (
    <>
      <ActionButton
        variant="danger"
        label="Discard"
        endpoint={deleteImport}
        input={{ id }}
        confirmation={{
          title: 'Discard this file?',
          message: 'Nothing from it has been stored.',
          action: 'Discard',
          destructive: true,
        }}
        successMessage="File discarded"
        onSuccess={() => nav.back()}
      />
      {status === 'failed' ? (
        <ActionButton
          label="Check again"
          endpoint={recheckImport}
          input={{ id }}
          successMessage="Checking the file again"
        />
      ) : (
        <Button
          label={changedRowCount > 0 ? `Import ${counted(changedRowCount, 'row')}` : 'Nothing to import'}
          disabled={changedRowCount === 0}
          needsConnection
          onPress={() => commit({ id }).catch(toastSaveFailure)}
        />
      )}
    </>
  );
}

function ImportDetails({ record, onMatchColumns }: { record: ImportRecord; onMatchColumns(): void }) {
  const { kind, status, fileName, problems } = record;
  const title = `Import ${kindDefinitions[kind].title.toLowerCase()}`;
  const fileCard = (
    <SummaryCard topic={kindTopics[kind]} title={fileName} badge={statusBadges[status]}>
      {isRunning(record) && <ImportProgress record={record} />}
    </SummaryCard>
  );
  if (isRunning(record)) return <Screen title={title}>{fileCard}</Screen>;

  const footer = <ImportActions record={record} />;
  if (status === 'failed') {
    return (
      <Screen title={title} footer={footer}>
        {fileCard}
        <Banner tone="danger" message="Nothing was imported" detail={problems[0]?.message} />
        <ReadingCard record={record} onMatchColumns={onMatchColumns} />
      </Screen>
    );
  }

  const stats = rowOutcomes.map((outcome) => ({
    label: outcomeBadges[outcome].label,
    value: record[outcome],
    topic: outcomeBadges[outcome],
  }));
  return (
    <Screen title={title} scrollable={false} footer={footer}>
      <PreviewList
        key={status}
        record={record}
        summary={
          <>
            {fileCard}
            {status === 'done' && <PendingInvites kind={kind} />}
            <StatGrid stats={stats} />
            <ReadingCard record={record} onMatchColumns={onMatchColumns} />
          </>
        }
      />
    </Screen>
  );
}

export default function ImportScreen({ id }: { id: string }) {
  const read = useRead(getImport, { id });
  // The sheet is outside the list, whose header remounts when a tablet rotates.
  const [matchingColumns, setMatchingColumns] = useState(false);
  return (
    <LoadedScreen read={read}>
      {(record) => (
        <>
          <ImportDetails record={record} onMatchColumns={() => setMatchingColumns(true)} />
          {matchingColumns && <ColumnsSheet record={record} onClose={() => setMatchingColumns(false)} />}
        </>
      )}
    </LoadedScreen>
  );
}
