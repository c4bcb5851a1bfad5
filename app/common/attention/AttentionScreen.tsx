import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  attentionReasons,
  listFlaggedStudents,
  type AttentionReason,
} from '@chalkline/domain/attention/attention';
import { capitalised } from '@chalkline/domain/words';
import { AttentionActions } from '@/components/attention/AttentionActions';
import { AttentionCard } from '@/components/attention/AttentionCard';
import { attentionColumns, attentionExportColumns } from '@/components/attention/columns';
import { SectionFilter } from '@/components/form/recordFilters';
import { Chips } from '@/components/ui/Choices';
import { Grid, Stack } from '@/components/ui/Layout';
import { CardList, List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';

const reasonOptions = [
  { value: undefined, label: 'All' },
  ...attentionReasons.map((reason) => ({ value: reason, label: capitalised(reason) })),
];

export default function AttentionScreen() {
  const nav = useNav();
  const wide = useWide();
  const [sectionId, setSectionId] = useState('');
  const [reason, setReason] = useState<AttentionReason>();
  const read = usePaged(listFlaggedStudents, { sectionId, reason, limit: 20 });
  const listProps = {
    read,
    exportColumns: attentionExportColumns,
    empty: { topic: topics.attention, message: 'No student needs attention here' },
    header: (
      <Grid columnCount={wide ? 2 : 1}>
        <SectionFilter value={sectionId} onChange={setSectionId} />
        <Chips label="Reason" options={reasonOptions} value={reason} onChange={setReason} />
      </Grid>
    ),
  };
  return (
    <Screen scrollable={false}>
      {wide ? (
        <List
          {...listProps}
          columns={attentionColumns}
          getRow={({ name }) => ({ title: name })}
          onItemPress={({ id }) => nav.go('Student', { id })}
          actionsWidth={150}
          renderActions={(student) => (
            <Stack gap={4} style={styles.actions}>
              <AttentionActions student={student} />
            </Stack>
          )}
        />
      ) : (
        <CardList {...listProps} renderCard={(student) => <AttentionCard student={student} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: 6 },
});
