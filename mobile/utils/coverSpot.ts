/** Keeps the pointer off a spot of the page for a moment. Only a browser needs that. */
export const coverSpot: (
  at: { x: number; y: number },
  reach: number,
  ms: number,
) => void = () => {};
