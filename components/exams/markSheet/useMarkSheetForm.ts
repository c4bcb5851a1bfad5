import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { saveMarks, submitMarks, type MarkSheet } from '@chalkline/domain/exams/marks';
import { counted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useWrite } from '@/hooks/useWrite';
import { ApiError } from '@/services/api/http';
import { confirm, couldNotSave, reasonOf, toast, toastFailure } from '@/services/feedback';
import type { CellFocus } from './CellFocus';
import {
  countConflicts,
  listCells,
  listEditedMarks,
  mergeSavedMarks,
  validateCellText,
  type Cells,
} from './cells';
import { UnsavedMarksStore } from './UnsavedMarksStore';

export interface SheetError {
  message: string;
  detail?: string;
}

const staleDetail = 'Someone else saved first. Their marks now show too.';

function findBlockingError(sheet: MarkSheet, cells: Cells, requireAll: boolean) {
  const entries = listCells(sheet, cells);
  const invalidEntries = entries.filter(({ cell, component }) =>
    validateCellText(cell.text, component.maxMarks),
  );
  if (invalidEntries[0])
    return {
      cellKey: invalidEntries[0].key,
      message: `Correct ${counted(invalidEntries.length, 'mark')} in red`,
    };
  const blankEntries = entries.filter(({ cell }) => requireAll && cell.text.trim() === '');
  return (
    blankEntries[0] && {
      cellKey: blankEntries[0].key,
      message: `Cannot submit: ${counted(blankEntries.length, 'mark is', 'marks are')} blank`,
      detail: 'Enter a score or mark the student absent.',
    }
  );
}

const confirmOverwrite = (conflictCount: number) =>
  confirm({
    title: `Replace ${counted(conflictCount, 'mark')} that someone else saved?`,
    action: 'Replace with mine',
    destructive: true,
  });

const confirmSubmit = () =>
  confirm({
    title: 'Submit this mark sheet?',
    message: 'It is then locked unless the office sends it back.',
    action: 'Submit marks',
  });

/** Saving and submitting. It reaches the form through `formikRef`, so that typing does not render the caller. */
export function useMarkSheetForm(sheet: MarkSheet, cellFocus: CellFocus) {
  const nav = useNav();
  const { user } = useProfile();
  const writeDraft = useWrite(saveMarks);
  const writeSubmission = useWrite(submitMarks);
  const formikRef = useRef<FormikProps<Cells>>(null);
  const mergedVersion = useRef(sheet.version);
  const [unsavedMarksStore] = useState(() => new UnsavedMarksStore(user.id, sheet.id));
  const [error, setError] = useState<SheetError>();

  // A layout effect, so that the first frame already has the marks.
  useLayoutEffect(() => {
    if (sheet.version < mergedVersion.current) return;
    mergedVersion.current = sheet.version;
    void formikRef.current?.setValues((cells) => mergeSavedMarks(sheet, cells));
  }, [sheet]);

  const restoreCells = useEffectEvent((storedCells: Cells) => {
    void formikRef.current?.setValues((cells) => mergeSavedMarks(sheet, { ...cells, ...storedCells }));
  });

  useEffect(() => {
    unsavedMarksStore.readCells().then(
      (storedCells) => storedCells && restoreCells(storedCells),
      () => toastFailure('Unsaved marks on this device could not be read.'),
    );
  }, [unsavedMarksStore]);

  /** Undefined when a cell blocks the request or the user declines to overwrite. */
  async function prepareRequest(requireAll: boolean) {
    const cells = formikRef.current?.values ?? {};
    const input = { id: sheet.id, version: mergedVersion.current, marks: listEditedMarks(sheet, cells) };
    const blockingError = findBlockingError(sheet, cells, requireAll);
    setError(blockingError);
    if (blockingError) {
      cellFocus.focusCell(blockingError.cellKey);
      return undefined;
    }
    const conflictCount = countConflicts(cells);
    return conflictCount === 0 || (await confirmOverwrite(conflictCount)) ? input : undefined;
  }

  function showSaveError(saveError: unknown) {
    const isStale = saveError instanceof ApiError && saveError.code === 'stale';
    setError({ message: couldNotSave, detail: isStale ? staleDetail : reasonOf(saveError) });
  }

  async function saveDraft() {
    const input = await prepareRequest(false);
    if (!input) return;
    await writeDraft(input).then((savedSheet) => {
      mergedVersion.current = savedSheet.version;
      void formikRef.current?.setValues((cells) => mergeSavedMarks(savedSheet, cells, true));
      toast('Draft saved');
    }, showSaveError);
  }

  async function submitSheet() {
    const input = await prepareRequest(true);
    if (!input || !(await confirmSubmit())) return;
    await writeSubmission(input).then(() => {
      unsavedMarksStore.clearCells();
      toast('Marks submitted');
      nav.back();
    }, showSaveError);
  }

  function markAbsent() {
    const cellKey = cellFocus.getActiveKey();
    if (!cellKey) return toast('Choose a cell first');
    void formikRef.current?.setFieldValue(`${cellKey}.text`, 'A');
    return cellFocus.advanceFocus();
  }

  return {
    formikRef,
    unsavedMarksStore,
    error,
    dismissError: () => setError(undefined),
    saveDraft,
    submitSheet,
    markAbsent,
  };
}
