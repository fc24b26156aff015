import { useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

// Long enough for a folded section to open and be laid out.
const LAYOUT_MS = 120;
const ROOM_ABOVE = 48;

/** Scrolls the topmost error into view each time that Save is refused. */
export function useRevealErrors(refusals: number) {
  const [faultyFields] = useState(() => new Set<View>());
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (refusals === 0) return;
    const timer = setTimeout(() => {
      const scroll = scrollRef.current as
        (ScrollView & { getInnerViewRef(): View }) | null;
      if (!scroll) return;
      let topmost = Infinity;
      for (const field of faultyFields) {
        field.measureLayout(scroll.getInnerViewRef(), (_left, top) => {
          topmost = Math.min(topmost, top);
          scroll.scrollTo({ y: Math.max(0, topmost - ROOM_ABOVE) });
        });
      }
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [refusals, faultyFields]);

  return { faultyFields, scrollRef };
}
