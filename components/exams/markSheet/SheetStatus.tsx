import { useFormikContext } from 'formik';
import { acceptsMarks } from '@chalkline/domain/exams/exams';
import type { MarkSheet } from '@chalkline/domain/exams/marks';
import { counted } from '@chalkline/domain/words';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { PropsWithChildren } from 'react';
import {
  countCompleteRows,
  countConflicts,
  discardConflictedEdits,
  hasConflict,
  isEdited,
  listCells,
  type Cells,
} from './cells';

/** The counter, which follows every keystroke. `children` sit beside it. */
export function SheetStatus({ sheet, children }: PropsWithChildren<{ sheet: MarkSheet }>) {
  const { values: cells, setValues } = useFormikContext<Cells>();
  const editedCount = Object.values(cells).filter(isEdited).length;
  const conflictCount = countConflicts(cells);

  if (!acceptsMarks(sheet)) {
    return editedCount > 0 ? (
      <Banner
        tone="warning"
        message={`${counted(editedCount, 'mark was', 'marks were')} not saved`}
        detail="Someone else submitted this sheet first. Ask the office to send it back."
      />
    ) : null;
  }
  return (
    <>
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          message={`Someone else saved ${counted(conflictCount, 'different mark')}`}
          detail={`See ${listCells(sheet, cells).find(({ cell }) => hasConflict(cell))?.student.name}`}
          action={
            <Button
              compact
              variant="text"
              label="Use theirs"
              onPress={() => void setValues(discardConflictedEdits)}
            />
          }
        />
      )}
      <Row>
        <Stack grow gap={0}>
          <Text weight="bold">{`${countCompleteRows(sheet, cells)} of ${sheet.students.length} done`}</Text>
          <Text variant="caption" muted>
            {editedCount > 0 ? `${editedCount} unsaved` : 'Nothing unsaved'}
          </Text>
        </Stack>
        {children}
      </Row>
    </>
  );
}
