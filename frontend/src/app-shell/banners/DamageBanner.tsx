import { useTranslation } from 'react-i18next';

import { markDamageSeen, useUnseenDamage } from '@/logbook';
import { Notice } from '@/shared/ui/Notice';

export function DamageBanner() {
  const { t } = useTranslation();
  const count = useUnseenDamage();
  if (count === 0) return null;
  return (
    <Notice
      tone="attention"
      message={t('damaged', { count })}
      onDismiss={markDamageSeen}
      testID="shell-damage"
    />
  );
}
