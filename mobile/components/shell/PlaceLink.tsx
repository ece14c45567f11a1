import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Tappable from '../Tappable';
import type { Place } from './places';

interface PlaceLinkProps {
  place: Place;
  current: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tab or sidebar entry, named by its label alone. */
export default function PlaceLink({ place, current, style, children }: PlaceLinkProps) {
  return (
    <Tappable
      role="tab"
      aria-label={place.label}
      aria-selected={current}
      onPress={() => router.navigate(place.path)}
      style={style}
    >
      {children}
    </Tappable>
  );
}
