import { createContext, use } from 'react';
import { PAGE_LAYER } from '@/stores/shell/layers';

export const LayerContext = createContext<string>(PAGE_LAYER);

/** The sheet that this component is in, or the page. */
export const useLayer = () => use(LayerContext);
