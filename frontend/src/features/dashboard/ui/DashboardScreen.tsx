import type { Day } from '@camper/domain/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoTrips, TripCard } from '@/entities/trip';
import type { TripListing } from '@/logbook';
import type { Action } from '@/shared/ui/action';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Row } from '@/shared/ui/Row';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';

interface DashboardScreenProps {
  header: ReactNode;
  notices: ReactNode;
  hasTrips: boolean;
  /** The running trip, or else the next. */
  featured?: TripListing;
  today: Day;
  /** Shown once there are trips. */
  children: ReactNode;
  quickActions: ReactNode;
  /** Of any length, so it follows the quick actions. */
  attention: ReactNode;
  ad: ReactNode;
  help: Action;
  onOpenTrip: (tripId: string) => void;
  onNewTrip: () => void;
}

export function DashboardScreen(props: DashboardScreenProps) {
  const { featured, hasTrips, onNewTrip } = props;
  const { t } = useTranslation('dashboard');
  return (
    <ScreenFrame scroll header={props.header} testID="dashboard">
      {props.notices}
      {!hasTrips && (
        <NoTrips
          onNewTrip={onNewTrip}
          help={props.help}
          testID="dashboard-empty"
        />
      )}
      {featured && (
        <TripCard
          listing={featured}
          today={props.today}
          onPress={() => props.onOpenTrip(featured.id)}
          testID="dashboard-trip"
        />
      )}
      {hasTrips && !featured && (
        <Card onPress={onNewTrip} testID="dashboard-plan">
          <Row
            chevron
            leading={<IconTile icon="map-outline" size={56} />}
            title={t('nothingAhead.title')}
            subtitle={t('nothingAhead.message')}
          />
        </Card>
      )}
      {hasTrips && props.children}
      <View className="flex-row">{props.quickActions}</View>
      {props.attention}
      {props.ad}
    </ScreenFrame>
  );
}
