import { useTranslation } from 'react-i18next';

import { partID } from './choice';
import { IconButton } from './IconButton';

interface ClearButtonProps {
  field: { label: string; testID?: string };
  onPress: () => void;
}

export function ClearButton({ field, onPress }: ClearButtonProps) {
  const { t } = useTranslation('ui');
  return (
    <IconButton
      icon="close"
      tone="secondary"
      label={t('clearField', { label: field.label })}
      onPress={onPress}
      testID={partID(field.testID, 'clear')}
    />
  );
}
