import type { RefObject } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

export type MeasuringProps = Pick<
  DraggableFlatListProps<string>,
  'onContainerLayout' | 'onContentSizeChange'
>;

/** Props that keep a draggable list's idea of where its rows are true. A phone needs none. */
export const useRowMeasuring: (
  list: RefObject<FlatList<string> | null>,
) => MeasuringProps = () => ({});
