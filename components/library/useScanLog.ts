import { useRef, useState } from 'react';
import type { Loan } from '@chalkline/domain/library/loans';
import { isRefusal } from '@/services/api/http';
import { couldNotSave, reasonOf } from '@/services/feedback';
import type { Action } from '../ui/States';

export interface ScanOutcome {
  tone: 'success' | 'warning' | 'danger';
  message: string;
  detail?: string;
  loan?: Loan;
  /** Offered while this is the latest outcome. */
  action?: Action | false;
}

export type ScanLogEntry = ScanOutcome & { id: number };

const maxLogLength = 20;

/** `refusalMessage` heads a refusal by the server; any other error is a failed save. */
export const toFailure = (refusalMessage: string, error: unknown): ScanOutcome => ({
  tone: 'danger',
  message: isRefusal(error) ? refusalMessage : couldNotSave,
  detail: (isRefusal(error) && Object.values(error.fields)[0]) || reasonOf(error),
});

/** Runs tasks strictly in order, because a scanner can be faster than the network, and logs their outcomes. */
export function useScanLog() {
  const queueRef = useRef<Promise<void>>(undefined);
  const [enqueuedCount, setEnqueuedCount] = useState(0);
  const [log, setLog] = useState<{ finishedCount: number; entries: ScanLogEntry[] }>({
    finishedCount: 0,
    entries: [],
  });

  function appendOutcome(outcome: ScanOutcome | undefined) {
    setLog(({ finishedCount, entries }) => ({
      finishedCount: finishedCount + 1,
      entries: outcome ? [{ ...outcome, id: finishedCount + 1 }, ...entries].slice(0, maxLogLength) : entries,
    }));
  }

  function enqueue(task: () => Promise<ScanOutcome | undefined> | undefined) {
    setEnqueuedCount((count) => count + 1);
    queueRef.current = Promise.resolve(queueRef.current)
      .then(task)
      .catch((error: unknown) => toFailure('Could not read that code', error))
      .then(appendOutcome);
  }

  return {
    enqueue,
    busy: enqueuedCount > log.finishedCount,
    /** The outcome of the last task, if it had one. */
    latestEntry: log.entries.find(({ id }) => id === log.finishedCount),
    earlierEntries: log.entries.filter(({ id }) => id !== log.finishedCount),
  };
}
