import { createContext, use } from 'react';
import { PALETTES, type Colors } from '@/utils/theme';

// A context, since every text and icon reads it and a subscription for each would slow a list.
export const ColorsContext = createContext<Colors>(PALETTES.light);

/** The palette in force. */
export const useColors = () => use(ColorsContext);
