import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { deskWidth, palettes, type Colors } from '@/constants/theme';

const ColorsContext = createContext(palettes.light);
const WideContext = createContext(false);
const LargeTextContext = createContext(false);

const maxSideBySideFontScale = 1.4;

export function AppearanceProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= deskWidth;
  return (
    <ColorsContext value={colors}>
      <WideContext value={wide}>
        <LargeTextContext value={!wide && fontScale > maxSideBySideFontScale}>{children}</LargeTextContext>
      </WideContext>
    </ColorsContext>
  );
}

/** Applies the phone layout to its children, for a narrow panel on a wide screen. */
export function NarrowLayout({ children }: PropsWithChildren) {
  return <WideContext value={false}>{children}</WideContext>;
}

export const useColors = () => use(ColorsContext);
export const useWide = () => use(WideContext);
/** True when the system's text is too large for two texts to share a line on a phone. */
export const useLargeText = () => use(LargeTextContext);

/** A hook for a style sheet that follows the theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
) {
  const light = StyleSheet.create(describe(palettes.light));
  const dark = StyleSheet.create(describe(palettes.dark));
  return function useStyles() {
    return useColors() === palettes.dark ? dark : light;
  };
}
