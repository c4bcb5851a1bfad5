import { useEffect } from 'react';
import { chooseChild } from '@/services/session';

/** Selects the child that a notice's link names. */
export function useLinkedChild(studentId?: string): void {
  useEffect(() => {
    if (studentId) chooseChild(studentId);
  }, [studentId]);
}
