import { useEffect, useRef, useState } from 'react';

import type { FrameHandle } from './frameProps';
import type { FromPage, MapAppearance, MapContent, ToPage } from './messages';

/** The page weighs about a megabyte, so it is loaded with the first map and not at start-up. */
export function usePageHtml() {
  const [html, setHtml] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (hasFailed) return;
    import('./generated/pageHtml').then(
      (page) => setHtml(page.pageHtml),
      () => setHasFailed(true)
    );
  }, [hasFailed]);
  return { html, hasFailed, retry: () => setHasFailed(false) };
}

/** Keeps the page in step with its props, also after its process was restarted. */
export function useMapPage(
  appearance: MapAppearance,
  content: MapContent,
  onEvent: (message: FromPage) => void
) {
  const frame = useRef<FrameHandle>(null);
  const [starts, setStarts] = useState(0);
  // Compared as text, so that callers need not memoise their pins and lines.
  const appearanceText = encode({ type: 'appearance', ...appearance });
  const contentText = encode({ type: 'content', ...content });

  useEffect(() => {
    if (starts > 0) frame.current?.post(appearanceText);
  }, [starts, appearanceText]);

  useEffect(() => {
    if (starts > 0) frame.current?.post(contentText);
  }, [starts, contentText]);

  return {
    frame,
    isReady: starts > 0,
    send: (message: ToPage) => frame.current?.post(encode(message)),
    receive(text: string) {
      const message: FromPage = JSON.parse(text);
      if (message.type === 'ready') setStarts((count) => count + 1);
      else onEvent(message);
    },
  };
}

function encode(message: ToPage): string {
  return JSON.stringify(message);
}
