import { create } from 'zustand';

import { readConventions } from './conventions';
import { createFormat, type Format } from './format';
import { languagePreference, unitsPreference } from './preferences';

const conventionsNow = () =>
  readConventions(languagePreference.get(), unitsPreference.get());

let conventions = conventionsNow();
const useStore = create(() => ({ format: createFormat(conventions) }));

export const currentFormat = (): Format => useStore.getState().format;

/** A new object only when the language, region or units change, so it suits memo dependencies. */
export const useFormat = (): Format => useStore(({ format }) => format);

export function refreshFormat(): void {
  const next = conventionsNow();
  if (JSON.stringify(next) === JSON.stringify(conventions)) return;
  conventions = next;
  useStore.setState({ format: createFormat(next) });
}
