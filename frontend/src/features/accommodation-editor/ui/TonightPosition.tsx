import { formatPosition } from '@camper/domain/geo';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { LocationProblem, useLocating } from '@/shared/location';
import { readPosition } from '@/shared/map';
import { Notice } from '@/shared/ui/Notice';

import { type FormProps, idOf, useEditorText } from './parts';

interface TonightPositionProps extends FormProps {
  onFound: (position: string) => void;
}

/** Fetches the position while the user types the name. One that is set already stays. */
export function TonightPosition({ form, onFound }: TonightPositionProps) {
  const t = useEditorText();
  const text = useWatch({ control: form.control, name: 'position' });
  const { isLocating, failure, locate } = useLocating((found) => {
    if (!form.getValues('position')) onFound(formatPosition(found));
  });
  const onOpened = useEffectEvent(() => text === '' && locate());
  useEffect(() => void onOpened(), []);

  const testID = idOf('tonight');
  if (readPosition(text)) {
    return (
      <Notice
        tone="good"
        icon="crosshairs-gps"
        message={t('tonight.found', { position: text })}
        testID={testID}
      />
    );
  }
  if (failure)
    return <LocationProblem cause={failure} onRetry={locate} testID={testID} />;
  return (
    isLocating && (
      <Notice
        icon="crosshairs"
        message={t('tonight.locating')}
        testID={testID}
      />
    )
  );
}
