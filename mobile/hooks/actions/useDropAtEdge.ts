import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useAnimatedReaction } from 'react-native-reanimated';

/** The shared values by which a DraggableFlatList follows a drag. */
export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<string>['onAnimValInit']>
>[0];

/**
 * The list moves a row's landing place only while the row is over another. This keeps the place at
 * the nearest row in view while the pointer is above or below the list.
 */
export function useDropAtEdge(values: DragValues | null): void {
  useAnimatedReaction(
    () => {
      if (!values?.isDraggingCell.value || values.containerSize.value <= 0) return -1;
      const top = values.hoverOffset.value - values.scrollOffset.value;
      if (top < 0) return values.viewableIndexMin.value;
      const below = top + values.activeCellSize.value > values.containerSize.value;
      return below ? values.viewableIndexMax.value : -1;
    },
    (edge, before) => {
      const known = Number.isFinite(edge) && edge >= 0;
      if (values && known && edge !== before) values.spacerIndexAnim.value = edge;
    },
    [values],
  );
}
