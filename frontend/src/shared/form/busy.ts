import { createContext } from 'react';

/** Lets a field hold Save back while it is at work. */
export const ReportBusy = createContext<(isBusy: boolean) => void>(() => {});
