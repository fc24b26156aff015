import { formatPosition, type Position } from '@camper/domain/geo';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { LocationProblem } from '@/shared/location/LocationProblem';
import { useLocating } from '@/shared/location/useLocating';
import { Button } from '@/shared/ui/Button';
import { ClearButton } from '@/shared/ui/ClearButton';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';

import { MapView } from '../MapView';
import { PinPicker } from './PinPicker';
import { readPosition } from './positionValue';

export interface PositionFieldProps {
  /** The field's text; see `positionText` and `typedPosition`. */
  value: string;
  onChange: (text: string) => void;
  error?: string;
  /** Where the map starts while there is no position, such as the night before. */
  near?: Position;
  /** Further ways to find the position, shown under the buttons. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
  testID?: string;
}

export function PositionField({
  value,
  onChange,
  error,
  near,
  children,
  ref,
  testID = 'position',
}: PositionFieldProps) {
  const { t } = useTranslation('location');
  const [isPicking, setPicking] = useState(false);
  const position = readPosition(value);
  const { isLocating, failure, locate, cancel } = useLocating((found) =>
    onChange(formatPosition(found))
  );
  // What the user sets by hand beats a fix that is still on its way.
  function set(text: string) {
    cancel();
    onChange(text);
  }
  const field = { label: t('coordinates'), testID };

  return (
    <View className="gap-2">
      <TextField
        {...field}
        ref={ref}
        value={value}
        onChangeText={set}
        onBlur={() => position && onChange(formatPosition(position))}
        error={error}
        hint={position ? undefined : t('coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
        suffix={
          value ? (
            <ClearButton field={field} onPress={() => set('')} />
          ) : undefined
        }
      />
      <View className="flex-row gap-2">
        <Button
          compact
          variant="outline"
          className="flex-1"
          icon="crosshairs-gps"
          label={t('current')}
          busy={isLocating}
          onPress={locate}
          testID={`${testID}-current`}
        />
        <Button
          compact
          variant="outline"
          className="flex-1"
          icon="map-marker-outline"
          label={t('pickOnMap')}
          onPress={() => setPicking(true)}
          testID={`${testID}-pick`}
        />
      </View>
      {failure && (
        <LocationProblem cause={failure} testID={`${testID}-problem`} />
      )}
      {children}
      {position && (
        <Touchable aria-label={t('movePin')} onPress={() => setPicking(true)}>
          <MapView
            isPreview
            pins={[{ ...position, id: 'position', title: value }]}
            className="h-32 rounded-card"
            testID={`${testID}-map`}
          />
        </Touchable>
      )}
      {isPicking && (
        <PinPicker
          start={position}
          near={near}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            set(formatPosition(picked));
          }}
        />
      )}
    </View>
  );
}
