import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** A component of its own, because rendering ExpoRoot again would remount every screen. */
export function ColorsProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

/** The colours of the system's light or dark setting. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}
