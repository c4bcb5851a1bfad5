import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listCopies, type Copy } from '@chalkline/domain/library/books';
import { labelsPerSheet } from '@chalkline/domain/library/rules';
import { counted } from '@chalkline/domain/words';
import { copyBadges } from '@/components/library/badges';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { Touchable } from '@/components/ui/Touchable';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useInstitution } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';
import { printLabels } from '@/services/library/printLabels';

const positionOptions = Array.from({ length: labelsPerSheet }, (_, index) => ({
  value: index + 1,
  label: `Label ${index + 1}`,
}));

/** `newest` is the number of most recently added copies that start selected. */
export default function LabelsScreen({ bookId, newest }: { bookId?: string; newest?: string }) {
  const institution = useInstitution();
  const nav = useNav();
  const read = usePaged(listCopies, { bookId, limit: 200 }, { snapshot: true });
  const copies = read.data ?? [];
  const [startPosition, setStartPosition] = useState(1);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const selectedIds = new Set(chosenIds ?? copies.slice(0, Number(newest) || 0).map(({ id }) => id));
  const unselectedIds = copies
    .filter(({ id, status }) => status !== 'lost' && !selectedIds.has(id))
    .map(({ id }) => id);
  const nextIds = unselectedIds.slice(0, labelsPerSheet);

  const toggleCopy = ({ id }: Copy) =>
    setChosenIds(
      selectedIds.has(id) ? [...selectedIds].filter((selectedId) => selectedId !== id) : [...selectedIds, id],
    );

  function printSelection() {
    const oldestFirst = copies.filter(({ id }) => selectedIds.has(id)).reverse();
    return printLabels(institution, oldestFirst, startPosition - 1);
  }

  const header = copies.length > 0 && (
    <>
      <Select
        label="Start at"
        hint={`For A4 sheets of ${labelsPerSheet} labels, 63.5 × 33.9 mm. Print at actual size.`}
        options={positionOptions}
        value={startPosition}
        onChange={(position) => setStartPosition(position || 1)}
      />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={unselectedIds.length > labelsPerSheet ? `Select next ${labelsPerSheet}` : 'Select all'}
          disabled={nextIds.length === 0}
          onPress={() => setChosenIds([...selectedIds, ...nextIds])}
        />
        <Button
          compact
          variant="text"
          label="Clear"
          disabled={selectedIds.size === 0}
          onPress={() => setChosenIds([])}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      narrow
      scrollable={false}
      footer={
        copies.length > 0 && (
          <Button
            icon="print-outline"
            label={
              selectedIds.size > 0 ? `Print ${counted(selectedIds.size, 'label')}` : 'Select copies to print'
            }
            disabled={selectedIds.size === 0}
            onPress={printSelection}
          />
        )
      }
    >
      <List
        read={read}
        header={header}
        empty={{
          topic: topics.libraryDesk,
          message: 'Add copies to a book, then print their labels here',
          action: {
            label: 'Open the catalogue',
            icon: 'library-outline',
            onPress: () => nav.replace('Library'),
          },
        }}
        getRow={({ barcode, title, status }) => ({
          title: barcode,
          subtitle: title,
          badge: status === 'lost' && copyBadges.lost,
        })}
        onItemPress={toggleCopy}
        renderActions={(copy) => (
          <Touchable
            role="checkbox"
            label={copy.barcode}
            aria-checked={selectedIds.has(copy.id)}
            onPress={() => toggleCopy(copy)}
            style={styles.checkbox}
          >
            <Icon
              size={24}
              name={selectedIds.has(copy.id) ? 'checkbox' : 'square-outline'}
              tone={selectedIds.has(copy.id) ? 'primary' : 'neutral'}
            />
          </Touchable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  checkbox: { padding: 10 },
});
