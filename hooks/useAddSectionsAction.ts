import { createSection } from '@chalkline/domain/sections';
import { useNav } from './useNav';
import { useProfile } from './useProfile';

/** The action of an empty state that is caused by missing sections. False when the user cannot add them. */
export function useAddSectionsAction() {
  const nav = useNav();
  return useProfile().can(createSection) && { label: 'Add sections', onPress: () => nav.go('Sections') };
}
