/** A page cannot open the browser's site settings. */
export const openAppSettings: (() => Promise<void>) | undefined = undefined;
