import { createContext, useContext } from 'react';
import { create } from 'zustand';

import { readConventions } from './conventions';
import { createFormat, type Format } from './format';
import { languagePreference, unitsPreference } from './preferences';

const conventionsNow = () =>
  readConventions(languagePreference.get(), unitsPreference.get());

let conventions = conventionsNow();
const useStore = create(() => ({ format: createFormat(conventions) }));

export const currentFormat = (): Format => useStore.getState().format;

export const ScreenFormat = createContext<Format | undefined>(undefined);

/** A new object only when the language, region or units change, so it suits memo dependencies. */
export function useFormat(): Format {
  const ofScreen = useContext(ScreenFormat);
  return useStore(({ format }) => ofScreen ?? format);
}

export function refreshFormat(): void {
  const next = conventionsNow();
  if (JSON.stringify(next) === JSON.stringify(conventions)) return;
  conventions = next;
  useStore.setState({ format: createFormat(next) });
}
