import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

interface RatingProps {
  rating: number | undefined;
}

export function Rating({ rating }: RatingProps) {
  const { t } = useTranslation('accommodation');
  if (!rating) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating', { rating })}
      className="flex-row items-center gap-0.5"
    >
      <Icon name="star" size={15} />
      <Text variant="detail" bold>
        {rating}
      </Text>
    </View>
  );
}
