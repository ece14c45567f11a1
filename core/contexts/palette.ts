/** The colours that a context can have, with the names that screen readers say. Green is kept for finished work. */
export const CONTEXT_COLORS = [
  { name: 'Blue', value: '#007AFF' },
  { name: 'Orange', value: '#FF9500' },
  { name: 'Purple', value: '#AF52DE' },
  { name: 'Teal', value: '#30B0C7' },
  { name: 'Pink', value: '#FF2D55' },
  { name: 'Indigo', value: '#5856D6' },
  { name: 'Yellow', value: '#E0B400' },
  { name: 'Brown', value: '#A2845E' },
  { name: 'Grey', value: '#8E8E93' },
] as const;

/** The first of the colours that are used least, so that contexts differ for as long as they can. */
export function leastUsedColor(taken: readonly string[]): string {
  const uses = (color: string) => taken.filter((other) => other === color).length;
  return CONTEXT_COLORS.reduce((best, next) => (uses(next.value) < uses(best.value) ? next : best))
    .value;
}
