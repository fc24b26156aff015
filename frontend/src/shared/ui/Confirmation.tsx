import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Action } from './action';
import { Button } from './Button';
import { partID } from './choice';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmationAction extends Action {
  danger?: boolean;
  busy?: boolean;
}

export interface ConfirmationProps {
  open: boolean;
  title: string;
  message?: string;
  /** One or two, the main one first. Cancel is added; closing after an action is the caller's job. */
  actions: readonly ConfirmationAction[];
  /** Called for Cancel, the backdrop, Android's back button and Escape. */
  onClose: () => void;
  cancelLabel?: string;
  /** Its buttons get `-confirm`, `-other` and `-cancel` appended. */
  testID?: string;
}

export function Confirmation({
  open,
  title,
  message,
  actions,
  onClose,
  cancelLabel,
  testID,
}: ConfirmationProps) {
  const { t } = useTranslation();
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-6 py-16"
      >
        <View
          testID={testID}
          className="w-full max-w-sm shrink gap-2 rounded-sheet border border-divider bg-raised p-5"
        >
          <ScrollView className="mb-3">
            <Text variant="heading" heading={2}>
              {title}
            </Text>
            {message ? (
              <Text variant="detail" tone="secondary" className="mt-2">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          {actions.map(({ danger, ...action }, index) => (
            <Button
              key={action.label}
              testID={partID(testID, index === 0 ? 'confirm' : 'other')}
              {...action}
              variant={danger ? 'danger' : index === 0 ? 'primary' : 'outline'}
            />
          ))}
          <Button
            variant="outline"
            label={cancelLabel ?? t('cancel')}
            onPress={onClose}
            testID={partID(testID, 'cancel')}
          />
        </View>
      </View>
    </Overlay>
  );
}
