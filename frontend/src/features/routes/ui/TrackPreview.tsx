import { decodeOutline } from '@camper/domain/gps';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import { fitLines, PREVIEW } from '../model/fitLines';

interface TrackPreviewProps {
  outline: string;
}

export function TrackPreview({ outline }: TrackPreviewProps) {
  const { t } = useTranslation('gpx');
  const { accent, tile } = useColors();
  const lines = useMemo(() => fitLines(decodeOutline(outline)), [outline]);
  const path = lines
    .map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .join('');
  const start = lines[0][0];
  const end = lines.at(-1)!.at(-1)!;
  const pen = { stroke: accent, strokeWidth: 2.5 };
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview.line')}
      testID="gpx-import-line"
      className="h-44 rounded-card bg-tile"
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${PREVIEW.width} ${PREVIEW.height}`}
      >
        <Path
          {...pen}
          d={path}
          fill="none"
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle {...pen} cx={start.x} cy={start.y} r={4} fill={tile} />
        <Circle {...pen} cx={end.x} cy={end.y} r={4} fill={accent} />
      </Svg>
    </View>
  );
}
