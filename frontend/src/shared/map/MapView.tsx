import type { Position } from '@camper/domain/geo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColors, useScheme } from '@/shared/theme';
import { Notice } from '@/shared/ui/Notice';
import { Spinner } from '@/shared/ui/Spinner';
import { Text } from '@/shared/ui/Text';

import { MapControls } from './MapControls';
import { MapFrame } from './MapFrame';
import type { MapPin } from './messages';
import { StreetMapSwitch } from './StreetMapSwitch';
import { mapSettings, useStreetMap } from './streetMap';
import { useMapPage, usePageHtml } from './useMapPage';

const TERRAIN = {
  light: { water: '#D9E8F0', border: '#BCC3C7' },
  dark: { water: '#0F1A22', border: '#555555' },
};

export interface MapViewProps {
  pins?: readonly MapPin[];
  /** One list of positions for each unbroken line. Simplify long tracks first. */
  lines?: readonly (readonly Position[])[];
  selectedPinId?: string;
  /** Without it, a press on a pin shows its title. */
  onPinPress?: (id: string) => void;
  onMapPress?: (position: Position) => void;
  /** Where an empty map starts. */
  near?: Position;
  /** A still picture without controls, which a scrolling page can swipe over. */
  isPreview?: boolean;
  /** Gives the map its size, such as `flex-1` or `h-48 rounded-card`. */
  className?: string;
  testID?: string;
}

/** Shows all its pins and lines, and follows them until the user moves the map. */
export function MapView({
  pins = [],
  lines = [],
  selectedPinId,
  onPinPress,
  onMapPress,
  near,
  isPreview = false,
  className = 'flex-1',
  testID = 'map',
}: MapViewProps) {
  const { t, i18n } = useTranslation(['map', 'common']);
  const colors = useColors();
  const scheme = useScheme();
  const hasStreets = useStreetMap().isOn;
  const { html, hasFailed, retry } = usePageHtml();
  const { frame, isReady, send, receive } = useMapPage(
    {
      colors: {
        ...TERRAIN[scheme],
        land: colors.tile,
        accent: colors.accent,
        muted: colors.secondary,
        surface: colors.raised,
        text: colors.main,
      },
      isDark: scheme === 'dark',
      language: i18n.language,
      groupLabel: t('group'),
      tileUrl: hasStreets ? mapSettings.tileUrl : undefined,
    },
    { pins, lines, selectedPinId, near, reportsPinPress: Boolean(onPinPress) },
    (event) => {
      if (event.type === 'pinPress') onPinPress?.(event.id);
      if (event.type === 'mapPress') onMapPress?.(event.position);
    }
  );

  return (
    <View
      testID={testID}
      className={`justify-center overflow-hidden bg-tile ${className}`}
    >
      {hasFailed && (
        <Notice
          message={t('failed')}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      {!hasFailed && !isReady && <Spinner />}
      {html && (
        <View
          className="absolute inset-0"
          pointerEvents={isPreview ? 'none' : 'auto'}
          aria-hidden={isPreview}
        >
          <MapFrame
            ref={frame}
            html={html}
            title={t('title')}
            isInteractive={!isPreview}
            onMessage={receive}
          />
        </View>
      )}
      {isReady && !isPreview && (
        <>
          <StreetMapSwitch testID={`${testID}-streets`} />
          <MapControls
            hasContent={pins.length + lines.length > 0}
            send={send}
            testID={testID}
          />
        </>
      )}
      {hasStreets && (
        <View
          pointerEvents="none"
          className="absolute bottom-0 right-0 rounded-tl-control bg-raised py-0.5 pl-2 pr-3"
        >
          <Text variant="tiny" tone="secondary">
            {mapSettings.tileCredit ?? t('credit')}
          </Text>
        </View>
      )}
    </View>
  );
}
