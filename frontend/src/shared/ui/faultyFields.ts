import { createContext, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The fields that show an error, for a form that brings the first into view. */
export const FaultyFields = createContext<Set<View> | undefined>(undefined);

export function useFaultyField(hasError: boolean) {
  const fields = useContext(FaultyFields);
  const ref = useRef<View>(null);
  useEffect(() => {
    const field = ref.current;
    if (!hasError || !field) return;
    fields?.add(field);
    return () => void fields?.delete(field);
  }, [fields, hasError]);
  return ref;
}
