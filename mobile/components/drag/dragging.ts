import type { ReactElement, RefObject } from 'react';
import type { PointerEvent } from 'react-native';
import type { ListHandle, VirtualListProps } from '../light/VirtualList';

/** What a line needs in order to be dragged. */
export interface DragState {
  lifted: boolean;
  /** A browser also tells of the press on the handle. */
  onGrab(press?: PointerEvent): void;
}

type PassedOn =
  'header' | 'contentContainerStyle' | 'onScrollToIndexFailed' | 'onScrollOffsetChange';

export interface DragListProps extends Pick<VirtualListProps, PassedOn> {
  /** Distinct texts. */
  lines: string[];
  /** Keep its identity stable. */
  renderLine(line: string, drag: DragState): ReactElement | null;
  /** Saves a move past some lines, and says whether the line now stands where it was let go. */
  onDrop(dragged: string, passed: string[], landing: string): boolean;
  ref: RefObject<ListHandle | null>;
}

/** What `onDrop` is told of a move from one place in the lines to another. */
export function describeMove(lines: string[], from: number, to: number) {
  const passed = from < to ? lines.slice(from + 1, to + 1) : lines.slice(to, from);
  return [lines[from] ?? '', passed, lines[to] ?? ''] as const;
}
