import type { Vehicle } from '@camper/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';
import type { Action } from '@/shared/ui/action';
import { Fab } from '@/shared/ui/Fab';
import { IconTile } from '@/shared/ui/IconTile';
import { LongList } from '@/shared/ui/LongList';
import { Row } from '@/shared/ui/Row';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import { vehicleIcons } from '../model/vehicleIcons';

interface VehicleListScreenProps {
  header: ReactNode;
  ad: ReactNode;
  vehicles: readonly Vehicle[];
  help: Action;
  onOpen: (vehicleId: string) => void;
  onNew: () => void;
}

export function VehicleListScreen(props: VehicleListScreenProps) {
  const { header, ad, vehicles, onNew } = props;
  const { t } = useTranslation('vehicles');
  const format = useFormat();
  const add = { label: t('new'), onPress: onNew, testID: 'vehicles-list-new' };

  const factsOf = ({ type, fuel, lengthM, plate }: Vehicle) =>
    [
      t(`type.${type}`),
      fuel !== 'other' && t(`fuel.${fuel}`),
      lengthM && format.length(lengthM),
      plate,
    ]
      .filter(Boolean)
      .join(' · ');

  if (vehicles.length === 0) {
    return (
      <ScreenFrame scroll header={header} testID="vehicles-list">
        {ad}
        <StateView
          icon="rv-truck"
          title={t('empty.title')}
          message={t('empty.message')}
          action={add}
          secondAction={props.help}
          testID="vehicles-list-empty"
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame header={header} fab={<Fab {...add} />} testID="vehicles-list">
      <LongList
        underFab
        data={[...vehicles].sort((a, b) => format.compare(a.name, b.name))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            chevron
            leading={<IconTile icon={vehicleIcons[item.type]} size={56} />}
            title={item.name}
            subtitle={factsOf(item)}
            onPress={() => props.onOpen(item.id)}
            testID="vehicles-list-row"
          />
        )}
        ListHeaderComponent={<>{ad}</>}
      />
    </ScreenFrame>
  );
}
