import type { Priced } from '@camper/domain/accommodations';
import { useWatch } from 'react-hook-form';

import type { Form } from './formSchema';
import { priceInputs, pricedSoFar, type PriceValues } from './priceSchema';

/** The price as it stands while the user types. */
export function usePriced({ control }: Form): Priced {
  const watched = useWatch({ control, name: priceInputs });
  return pricedSoFar(
    Object.fromEntries(
      priceInputs.map((name, at) => [name, watched[at]])
    ) as PriceValues
  );
}
