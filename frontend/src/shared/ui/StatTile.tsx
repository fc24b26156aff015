import { Text } from './Text';
import { Tile } from './Tile';

interface StatTileProps {
  value: string;
  label: string;
  onPress?: () => void;
  testID?: string;
}

/** Goes in a `flex-row flex-wrap gap-2`; a long figure widens its tile. */
export function StatTile({ value, label, ...rest }: StatTileProps) {
  return (
    <Tile
      {...rest}
      className="min-w-[28%] max-w-full grow items-center justify-center"
    >
      <Text variant="title" className="text-center">
        {value}
      </Text>
      <Text variant="small" tone="secondary" className="text-center">
        {label}
      </Text>
    </Tile>
  );
}
