import type { Holder } from '@chalkline/domain/access';
import { topicsByGroup, type Topic } from '@/constants/topics';
import { getAllowedScreens } from './screens';

interface ShortcutGroup {
  heading?: string;
  shortcuts: { name: string; title: string; topic: Topic }[];
}

/** Up to this many shortcuts are quicker to scan without headings. */
const maxUngroupedCount = 12;

export function getShortcutGroups(user: Holder): ShortcutGroup[] {
  const allowedScreens = getAllowedScreens(user);
  const groups = Object.entries(topicsByGroup).map(([heading, groupTopics]) => ({
    heading,
    shortcuts: Object.entries<Topic>(groupTopics).flatMap(([topicName, topic]) =>
      allowedScreens
        .filter(({ shortcut }) => shortcut === topicName)
        .map(({ name, title }) => ({ name, title, topic })),
    ),
  }));
  const allShortcuts = groups.flatMap(({ shortcuts }) => shortcuts);
  if (allShortcuts.length <= maxUngroupedCount) return [{ shortcuts: allShortcuts }];
  return groups.filter(({ shortcuts }) => shortcuts.length > 0);
}
