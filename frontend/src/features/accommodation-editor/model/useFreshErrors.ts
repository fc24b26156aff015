import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import type { Form } from './formSchema';
import type { AccommodationValues } from './values';

const deciding = ['currency', 'priceMode', 'bookingStatus', 'tripId'] as const;

/** These choices decide what other fields may hold, so errors that are showing are checked again. */
export function useFreshErrors(form: Form): void {
  const choices = useWatch({ control: form.control, name: deciding }).join();
  const recheck = useEffectEvent(() => {
    const faulty = Object.keys(form.formState.errors);
    if (faulty.length > 0) {
      void form.trigger(faulty as (keyof AccommodationValues)[]);
    }
  });
  useEffect(() => recheck(), [choices]);
}
