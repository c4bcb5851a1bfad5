import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { isEdited, type Cells } from './cells';
import type { UnsavedMarksStore } from './UnsavedMarksStore';

/** Mirrors the form's unsaved marks to `store`, and asks before they are discarded. */
export function UnsavedMarksGuard({ store }: { store: UnsavedMarksStore }) {
  const { values: cells, isSubmitting } = useFormikContext<Cells>();
  useLeaveGuard(Object.values(cells).some(isEdited) && !isSubmitting, () => store.clearCells());

  useEffect(() => {
    store.scheduleWrite(cells);
  }, [store, cells]);

  useEffect(() => {
    // Timers stop in the background, where the system may kill the app.
    const subscription = AppState.addEventListener('change', () => store.flushWrite());
    return () => {
      subscription.remove();
      store.flushWrite();
    };
  }, [store]);

  return null;
}
