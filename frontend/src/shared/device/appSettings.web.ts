// A page cannot open the browser's settings or the system's.
export const openAppSettings = undefined;
export const openLocationSettings = undefined;
