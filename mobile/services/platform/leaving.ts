/** Asks before the app closes with words unsaved. A phone app saves them on its way to the background. */
export const askBeforeLeaving: (hasUnsaved: () => boolean) => void = () => {};
