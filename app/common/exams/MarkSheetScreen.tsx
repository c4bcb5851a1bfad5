import { Formik } from 'formik';
import { useEffect, useState } from 'react';
import { acceptsMarks, publishExam } from '@chalkline/domain/exams/exams';
import { getMarkSheet, type MarkSheet } from '@chalkline/domain/exams/marks';
import { ExamCard } from '@/components/exams/ExamCard';
import { CellFocus, type EntryDirection } from '@/components/exams/markSheet/CellFocus';
import { getCellKey, type Cells } from '@/components/exams/markSheet/cells';
import { EntryControls } from '@/components/exams/markSheet/EntryControls';
import { MarkGrid } from '@/components/exams/markSheet/MarkGrid';
import { SheetStatus } from '@/components/exams/markSheet/SheetStatus';
import { computeSheetTotal } from '@/components/exams/markSheet/totals';
import { UnsavedMarksGuard } from '@/components/exams/markSheet/UnsavedMarksGuard';
import { useMarkSheetForm } from '@/components/exams/markSheet/useMarkSheetForm';
import { PublishActions } from '@/components/exams/ReviewActions';
import { MarkSheetExport } from '@/components/exports/MarkSheetExport';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Segments, type Option } from '@/components/ui/Choices';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

const directionOptions: Option<EntryDirection>[] = [
  { value: 'down', label: 'Column by column' },
  { value: 'across', label: 'Student by student' },
];

// Formik deep-clones `initialValues` on every keystroke, so useMarkSheetForm sets the cells instead.
const initialCells: Cells = {};

function MarkSheetForm({ sheet }: { sheet: MarkSheet }) {
  const nav = useNav();
  const [cellFocus] = useState(() => new CellFocus());
  const [direction, setDirection] = useState<EntryDirection>('down');
  const { formikRef, ...form } = useMarkSheetForm(sheet, cellFocus);
  const { students, components } = sheet;
  const editable = acceptsMarks(sheet);
  const averagePercent = editable ? null : computeSheetTotal(sheet).percent;
  const publishable = useProfile().can(publishExam) && sheet.status === 'submitted';
  const hasWeights = components.some(({ outcomeWeights }) => Object.keys(outcomeWeights).length > 0);

  useEffect(() => {
    const keysByRow = students.map(({ id }) => components.map((_, position) => getCellKey(id, position)));
    cellFocus.setLayout(keysByRow, direction);
  }, [cellFocus, students, components, direction]);

  const summary = (
    <>
      <ExamCard exam={sheet}>
        {averagePercent !== null && <Text weight="semibold">{`Class average ${averagePercent}%`}</Text>}
      </ExamCard>
      {!editable && <SheetStatus sheet={sheet} />}
      {students.length === 0 && (
        <Banner tone="info" message="Nobody was in this section on the exam's date" />
      )}
      {publishable && !hasWeights && (
        <Banner
          tone="warning"
          message="This exam assesses no outcome"
          detail="Publishing fixes its weights, so add any first."
        />
      )}
      {editable && components.length > 1 && (
        <Segments
          label="Order of entry"
          options={directionOptions}
          value={direction}
          onChange={setDirection}
        />
      )}
    </>
  );
  const entryControls = (
    <EntryControls
      sheet={sheet}
      error={form.error}
      onDismissError={form.dismissError}
      onMarkAbsent={form.markAbsent}
      onNextCell={() => cellFocus.advanceFocus()}
      onSaveDraft={form.saveDraft}
      onSubmit={() => formikRef.current?.submitForm()}
    />
  );
  return (
    <Formik
      innerRef={formikRef}
      initialValues={initialCells}
      validateOnChange={false}
      onSubmit={form.submitSheet}
    >
      <Screen
        scrollable={false}
        narrow={components.length <= 3}
        headerActions={
          <IconButton
            icon="information-circle-outline"
            label="Exam details"
            onPress={() => nav.go('Exam', { id: sheet.id })}
          />
        }
        footer={editable ? entryControls : publishable && <PublishActions exam={sheet} />}
      >
        <MarkGrid sheet={sheet} cellFocus={cellFocus} summary={summary} />
        <UnsavedMarksGuard store={form.unsavedMarksStore} />
        <MarkSheetExport sheet={sheet} />
      </Screen>
    </Formik>
  );
}

export default function MarkSheetScreen({ id }: { id: string }) {
  const read = useRead(getMarkSheet, { id });
  return <LoadedScreen read={read}>{(sheet) => <MarkSheetForm sheet={sheet} />}</LoadedScreen>;
}
