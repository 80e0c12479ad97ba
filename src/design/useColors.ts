import { createContext, useContext } from 'react';

import { type Colors, LIGHT_COLORS } from './tokens';

/** AppRoot provides the colours of the system's light or dark setting. */
export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
