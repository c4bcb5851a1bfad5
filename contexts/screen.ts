import { createContext } from 'react';

/** The screen that a component stands in. `goBack` is absent on a tab's first screen. */
export const ScreenContext = createContext<{ title: string; focused: boolean; goBack?: () => void }>({
  title: '',
  focused: true,
});
