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

/** The shortcut with the longest path that contains the screen's: Fees for `fees/invoices/:id`. */
export function findParentShortcut(user: Holder, screenName: string | undefined) {
  const allowedScreens = getAllowedScreens(user);
  const screen = allowedScreens.find(({ name }) => name === screenName);
  return allowedScreens
    .filter(({ shortcut, path }) => screen && shortcut && `${screen.path}/`.startsWith(`${path}/`))
    .sort((first, second) => second.path.length - first.path.length)[0];
}
