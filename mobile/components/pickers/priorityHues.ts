/** The hues of priorities 0 to 3. */
export const PRIORITY_HUES = [undefined, undefined, 'amber', 'red'] as const;
