import {
  formatPosition,
  roundPosition,
  type Position,
} from '@camper/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Header } from '@/shared/ui/Header';
import { Overlay } from '@/shared/ui/Overlay';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { Text } from '@/shared/ui/Text';

import { MapView } from '../MapView';
import { useStreetMap } from '../streetMap';

interface PinPickerProps {
  start?: Position;
  near?: Position;
  onPick: (position: Position) => void;
  onClose: () => void;
}

export function PinPicker({ start, near, onPick, onClose }: PinPickerProps) {
  const { t } = useTranslation('map');
  const [pin, setPin] = useState(start);
  const hasStreets = useStreetMap().isOn;
  return (
    <Overlay label={t('picker.title')} onClose={onClose}>
      <ScreenFrame
        testID="pin-picker"
        header={
          <Header
            title={t('picker.title')}
            onClose={onClose}
            testID="pin-picker-header"
          />
        }
        footer={
          <>
            <Text bold aria-live="polite" testID="pin-picker-position">
              {pin ? formatPosition(pin) : t('picker.hint')}
            </Text>
            {!hasStreets && (
              <Text variant="note" tone="secondary">
                {t('picker.streetMapHint')}
              </Text>
            )}
            <Button
              label={t('picker.use')}
              disabled={!pin}
              onPress={() => pin && onPick(pin)}
              testID="pin-picker-use"
            />
          </>
        }
      >
        <MapView
          pins={pin && [{ ...pin, id: 'picked', title: formatPosition(pin) }]}
          selectedPinId="picked"
          near={near}
          onMapPress={(position) => setPin(roundPosition(position))}
          testID="pin-picker-map"
        />
      </ScreenFrame>
    </Overlay>
  );
}
