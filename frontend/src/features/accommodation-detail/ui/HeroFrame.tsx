import type { Accommodation, Photo } from '@camper/domain/records';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { HelpButton } from '@/shared/navigation/HelpButton';
import { sizes } from '@/shared/theme';
import { useBottomClearance } from '@/shared/ui/clearance';
import { IconButton, type IconButtonProps } from '@/shared/ui/IconButton';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { Text } from '@/shared/ui/Text';

import { Hero } from './Hero';

const BAR_HEIGHT = 60;
const PHOTO_HEIGHT = 220;
const ICON_HEIGHT = 140;

interface HeroFrameProps {
  accommodation: Accommodation;
  photos: Photo[];
  onBack: () => void;
  buttons: IconButtonProps[];
  children: ReactNode;
}

/** The buttons float over the photo, and become a bar once it has scrolled away. */
export function HeroFrame({
  accommodation,
  photos,
  onBack,
  buttons,
  children,
}: HeroFrameProps) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const width = Math.min(useSafeAreaFrame().width - left - right, sizes.column);
  const paddingBottom = useBottomClearance();
  const [isPastHero, setPastHero] = useState(false);
  const height = photos.length
    ? Math.max(PHOTO_HEIGHT, width * 0.6)
    : ICON_HEIGHT;
  const variant = isPastHero ? 'plain' : 'onPhoto';

  return (
    <ScreenFrame bleedTop testID="accommodation-detail">
      <View
        pointerEvents={isPastHero ? 'auto' : 'box-none'}
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-0.5 px-3 ${isPastHero ? 'bg-page' : 'bg-transparent'}`}
        style={{ paddingTop: top, height: top + BAR_HEIGHT }}
      >
        {/* Keeps the status bar legible on any photo. */}
        <View
          pointerEvents="none"
          className="absolute inset-x-0 top-0 bg-page/60"
          style={{ height: top }}
        />
        <IconButton
          icon="chevron-left"
          label={t('back')}
          onPress={onBack}
          variant={variant}
          testID="header-back"
        />
        <View aria-hidden pointerEvents="none" className="flex-1">
          {isPastHero && (
            <Text bold numberOfLines={1}>
              {accommodation.name}
            </Text>
          )}
        </View>
        <HelpButton variant={variant} />
        {buttons.map((button) => (
          <IconButton key={button.icon} {...button} variant={variant} />
        ))}
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastHero(nativeEvent.contentOffset.y > height - BAR_HEIGHT)
        }
      >
        <Hero
          kind={accommodation.kind}
          photos={photos}
          width={width}
          height={top + height}
        />
        <View className="gap-3 px-4 pt-4" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
