import { createContext } from 'react';

/** Tells the shell which trip a form has chosen, so that the screen is covered when that trip locks. */
export const EditedTripContext = createContext<
  (tripId: string | undefined) => void
>(() => {});
