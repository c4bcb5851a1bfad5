import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import { listImports, rowOutcomes, type ImportSummary } from '@chalkline/domain/imports/imports';
import { importKinds, kindDefinitions } from '@chalkline/domain/imports/kinds';
import { dotted } from '@chalkline/domain/words';
import { ExamSelect } from '@/components/imports/ExamSelect';
import { PendingInvites } from '@/components/imports/PendingInvites';
import { outcomeBadges, statusBadges } from '@/components/imports/presentation';
import { UploadPanel } from '@/components/imports/UploadPanel';
import { Chips } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const describeImport = (summary: ImportSummary) =>
  dotted(
    formatDate(summary.uploadedOn),
    ...rowOutcomes.map(
      (outcome) =>
        summary[outcome] > 0 && `${summary[outcome]} ${outcomeBadges[outcome].label.toLowerCase()}`,
    ),
  );

export default function ImportsScreen({ kind: initialKind }: { kind?: string }) {
  const nav = useNav();
  const { can } = useProfile();
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const [examId, setExamId] = useState<string>();
  const allowedKinds = importKinds.filter((kind) => can(kindDefinitions[kind]));
  const kind =
    allowedKinds.find((allowedKind) => allowedKind === selectedKind) ?? allowedKinds[0] ?? 'students';
  const read = usePaged(listImports, { kind });

  return (
    <Screen narrow scrollable={false}>
      <List
        read={read}
        empty={{ topic: topics.imports, message: 'No files in the last seven days' }}
        header={
          <>
            {allowedKinds.length > 1 && (
              <Chips
                label="What to import"
                options={allowedKinds.map((value) => ({ value, label: kindDefinitions[value].title }))}
                value={kind}
                onChange={setSelectedKind}
              />
            )}
            <PendingInvites kind={kind} />
            <UploadPanel key={kind} target={kind === 'marks' ? { kind, examId } : { kind }}>
              {kind === 'marks' && <ExamSelect examId={examId} onChange={setExamId} />}
            </UploadPanel>
            <Section title="Recent files" />
          </>
        }
        exportColumns={[]}
        getRow={(summary) => ({
          title: summary.fileName,
          subtitle: describeImport(summary),
          badge: statusBadges[summary.status],
        })}
        onItemPress={({ id }) => nav.go('Import', { id })}
      />
    </Screen>
  );
}
