import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/shared/ui/IconButton';

import { useHelp } from './useHelp';

type HelpButtonProps = Pick<IconButtonProps, 'variant'>;

/** Opens the current screen's article on top of it, so a form keeps its input. */
export function HelpButton({ variant }: HelpButtonProps) {
  const { t } = useTranslation();
  const { onPress } = useHelp();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t('help')}
      onPress={onPress}
      variant={variant}
      testID="header-help"
    />
  );
}
