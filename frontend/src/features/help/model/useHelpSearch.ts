import { useEffect, useMemo, useState } from 'react';

import type { Language } from '@/shared/i18n';

import { type HelpSearch, type Hit, searchIn } from './search';

/** Undefined until the language's index is built. */
export function useHelpSearch(
  language: Language,
  query: string
): Hit[] | undefined {
  const [searches, setSearches] = useState<
    Partial<Record<Language, HelpSearch>>
  >({});
  useEffect(() => {
    void searchIn(language).then((search) =>
      setSearches((built) => ({ ...built, [language]: search }))
    );
  }, [language]);
  const search = searches[language];
  return useMemo(() => search?.(query), [search, query]);
}
