import type { ReactNode } from 'react';
import type { Home } from '@chalkline/domain/home';
import type { Nav } from '@/hooks/useNav';
import type { useProfile } from '@/hooks/useProfile';
import type { ListRowProps } from '../ui/ListRow';
import type { Stat } from '../ui/StatGrid';

interface HomePartInput {
  home: Home;
  profile: ReturnType<typeof useProfile>;
  nav: Nav;
}

/** Falsy items are dropped. */
type OptionalItems<Item> = (Item | false | null | undefined)[];

/** One feature's contribution to Home. A plain function: hooks belong in the components of `sections`. */
export type HomePart = (input: HomePartInput) => {
  stats?: OptionalItems<Stat>;
  /** Rows of the "To do" card. */
  tasks?: OptionalItems<ListRowProps>;
  /** Rendered below the shortcuts. */
  sections?: ReactNode;
};
