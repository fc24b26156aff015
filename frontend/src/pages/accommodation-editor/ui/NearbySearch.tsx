import { formatPosition } from '@camper/domain/geo';
import { useWatch } from 'react-hook-form';

import { NearbyCampsites } from '@/features/nearby-campsites';
import { readPosition } from '@/shared/map';

import type { useAccommodationEditor } from '../model/useAccommodationEditor';

interface NearbySearchProps {
  form: ReturnType<typeof useAccommodationEditor>['editor']['form'];
}

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

export function NearbySearch({ form }: NearbySearchProps) {
  const position = useWatch({ control: form.control, name: 'position' });
  return (
    <NearbyCampsites
      position={readPosition(position)}
      onPick={(campsite) => {
        if (campsite.name) form.setValue('name', campsite.name, AS_TYPED);
        form.setValue('position', formatPosition(campsite), AS_TYPED);
        form.setValue('osmId', campsite.osmId, AS_TYPED);
      }}
    />
  );
}
