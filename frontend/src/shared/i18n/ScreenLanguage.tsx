import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ScreenFormat, useFormat } from './currentFormat';
import { cached } from './format/cached';
import { i18n } from './instance';
import type { Language } from './languages';

const fixedTo = cached((lng: Language) => i18n.cloneInstance({ lng }));

interface ScreenLanguageProps {
  isInView: boolean;
  children: ReactNode;
}

/** A covered screen takes a new language when it shows again, so a switch renders one screen and not all. */
export function ScreenLanguage({ isInView, children }: ScreenLanguageProps) {
  const latest = useFormat();
  const [format, setFormat] = useState(latest);
  if (isInView && format !== latest) setFormat(latest);
  return (
    <ScreenFormat value={format}>
      <I18nextProvider i18n={fixedTo(format.language)}>
        {children}
      </I18nextProvider>
    </ScreenFormat>
  );
}
