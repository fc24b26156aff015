import type { Position } from '@camper/domain/geo';
import { useEffect, useRef, useState } from 'react';

import { currentPosition } from './currentPosition';
import type { LocationFailure } from './types';

/** Fetches the current position on demand. A fix that comes after `cancel` or unmounting is dropped. */
export function useLocating(onFound: (position: Position) => void) {
  const [state, setState] = useState<'idle' | 'locating' | LocationFailure>(
    'idle'
  );
  const request = useRef<object>(undefined);
  useEffect(
    () => () => {
      request.current = undefined;
    },
    []
  );

  return {
    isLocating: state === 'locating',
    failure: state === 'idle' || state === 'locating' ? undefined : state,
    async locate() {
      const own = (request.current = {});
      setState('locating');
      const result = await currentPosition();
      if (request.current !== own) return;
      setState(result.ok ? 'idle' : result.cause);
      if (result.ok) onFound(result.position);
    },
    cancel() {
      request.current = undefined;
      setState('idle');
    },
  };
}
