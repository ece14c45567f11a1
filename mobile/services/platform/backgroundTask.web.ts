/** A browser runs nothing of a closed app. An open tab syncs by itself. */
export const defineBackgroundTask: (work: () => Promise<boolean>) => void = () => {};
