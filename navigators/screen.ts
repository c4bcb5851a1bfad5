import type { Grant } from '@chalkline/domain/access';
import type { IconName } from '@/components/ui/Icon';
import type { TopicName } from '@/constants/topics';

/** Each tab's first screen has the tab's name. */
export const tabIcons = {
  Home: { focused: 'home', unfocused: 'home-outline' },
  Timetable: { focused: 'calendar', unfocused: 'calendar-outline' },
  Messages: { focused: 'chatbubbles', unfocused: 'chatbubbles-outline' },
  Profile: { focused: 'person', unfocused: 'person-outline' },
} satisfies Record<string, Record<'focused' | 'unfocused', IconName>>;

export type TabName = keyof typeof tabIcons;

export interface ScreenDefinition<Params = never> {
  /** The URL below /app/. Parameters that it does not name go in the query string. */
  path: string;
  title: string;
  /** The screen is registered only for users with one of these grants. */
  access: readonly Grant[];
  /** The component's props are the route parameters, which are all strings. */
  load(): Promise<{ default: (params: Params) => void }>;
  /** Defaults to Home. */
  tab?: TabName;
  /** Lists the screen on Home and in the side bar, with this topic's icon. */
  shortcut?: TopicName;
}

export const defineScreen = <Params = object>(definition: ScreenDefinition<Params>) => definition;

/**
 * For screens that share one browser chunk, listed in `chunks/`. Returns a function that creates each one's `load`.
 * Expo moves any module that two chunks import into the first load, so a topic's screens are best kept together.
 */
export const defineChunk =
  <Chunk>(importChunk: () => Promise<Chunk>) =>
  <Name extends keyof Chunk>(exportName: Name) =>
  async () => ({ default: (await importChunk())[exportName] });
