import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHasPasscode } from '@/features/lock';
import type { TripForm } from '@/features/trip-editor';
import { FormSwitch } from '@/shared/form';

interface ProtectionFieldProps {
  editor: TripForm;
}

export function ProtectionField({ editor }: ProtectionFieldProps) {
  const { t } = useTranslation('lock');
  const { control } = editor.form;
  const isOn = useWatch({ control, name: 'isProtected' });
  // Whoever has the form open may always switch protection off.
  const isUnavailable = useHasPasscode() === false && !isOn;
  return (
    <FormSwitch
      control={control}
      name="isProtected"
      icon="lock-outline"
      label={t('toggle.label')}
      hint={t('toggle.hint')}
      disabledReason={isUnavailable ? t('noPasscode.toProtect') : undefined}
      testID="trip-editor-protected"
    />
  );
}
