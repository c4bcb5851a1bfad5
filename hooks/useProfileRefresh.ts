import { useEffect } from 'react';
import type { Home } from '@chalkline/domain/home';
import { renewSession } from '@/services/session';
import { useProfile } from './useProfile';

/** Reloads the profile when a reply shows that a new year has begun or the student has changed section. */
export function useProfileRefresh({ currentYear, sectionId }: Pick<Home, 'currentYear' | 'sectionId'>): void {
  const { institution, student } = useProfile();
  const isStale = currentYear !== institution?.currentYear || sectionId !== student?.sectionId;
  useEffect(() => {
    // After a failure the next token refresh brings the profile.
    if (isStale) renewSession().catch(() => undefined);
  }, [isStale]);
}
