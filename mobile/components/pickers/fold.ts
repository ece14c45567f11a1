import type { ReactNode } from 'react';
import type { Hue } from '@/utils/theme';
import type { IconName } from '../Icon';

/** A field that shows its editor only when asked. */
export interface Fold {
  label: string;
  icon: IconName;
  /** What it is set to, in words; null while it is not. */
  value: string | null;
  hue?: Hue;
  /** A context's colour. */
  dot?: string;
  /** What its button says while it is not set, if the label alone would be mistaken. */
  unsetName?: string;
  /** Shown only while it is set or unfolded. */
  optional?: boolean;
  error?: string | null;
  editor: ReactNode;
}

/** A request to move the focus to a field. Each is a new object. */
export interface Visit {
  label: string;
  byKey?: boolean;
}

/** The props of a fold's button, as a row or as a tab. */
export interface FoldProps {
  fold: Fold;
  /** Set when the focus is to come here. */
  visit: Visit | null;
  onVisited(): void;
  onPress(): void;
}
