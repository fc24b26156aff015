import { isCancelled } from '@camper/domain/accommodations';
import type { Day } from '@camper/domain/days';
import type { Accommodation, Expense, Photo } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCalendarExport } from '@/entities/accommodation';
import type { IconButtonProps } from '@/shared/ui/IconButton';
import { Row } from '@/shared/ui/Row';
import { Text } from '@/shared/ui/Text';

import type { PaymentsFate } from '../model/deletion';
import { Arrival } from './Arrival';
import { BookingSection } from './BookingSection';
import { DateTiles } from './DateTiles';
import { DeleteRow } from './DeleteRow';
import { FacilitiesSection } from './FacilitiesSection';
import { Heading } from './Heading';
import { HeroFrame } from './HeroFrame';
import { PlaceSection } from './PlaceSection';
import { type PriceActions, PriceSection } from './PriceSection';
import { Section } from './Section';
import { VisitsSection } from './VisitsSection';

interface ChangeActions extends PriceActions {
  edit(): void;
  extend(): void;
  remove(fate: PaymentsFate): void;
}

interface AccommodationDetailScreenProps {
  accommodation: Accommodation;
  tripTitle: string;
  photos: Photo[];
  payments: readonly Expense[];
  visits: readonly Accommodation[];
  today: Day;
  /** Absent in a trip that is read-only. */
  actions?: ChangeActions;
  onBack: () => void;
  onAgain: () => void;
  onOpenTrip: () => void;
  onOpenVisit: (visit: Accommodation) => void;
}

export function AccommodationDetailScreen({
  accommodation,
  tripTitle,
  photos,
  payments,
  visits,
  today,
  actions,
  onBack,
  onAgain,
  onOpenTrip,
  onOpenVisit,
}: AccommodationDetailScreenProps) {
  const { t } = useTranslation(['accommodationDetail', 'common']);
  const exportCalendar = useCalendarExport();
  const { name, notes } = accommodation;

  const buttons: IconButtonProps[] = [
    {
      icon: 'calendar-export',
      label: t('addToCalendar'),
      onPress: () => exportCalendar(name, [accommodation]),
      testID: 'accommodation-detail-calendar',
    },
  ];
  if (actions) {
    buttons.push({
      icon: 'pencil-outline',
      label: t('common:edit'),
      onPress: actions.edit,
      testID: 'accommodation-detail-edit',
    });
  }

  return (
    <HeroFrame
      accommodation={accommodation}
      photos={photos}
      buttons={buttons}
      onBack={onBack}
    >
      <Heading
        accommodation={accommodation}
        earlierVisits={isCancelled(accommodation) ? 0 : visits.length}
      />
      <DateTiles accommodation={accommodation} today={today} />
      <Arrival accommodation={accommodation} />
      <BookingSection accommodation={accommodation} />
      <PriceSection
        accommodation={accommodation}
        payments={payments}
        actions={actions}
      />
      <FacilitiesSection answers={accommodation.facilities} />
      <PlaceSection accommodation={accommodation} />
      {notes ? (
        <Section title={t('notes')} testID="accommodation-detail-notes">
          <Text selectable>{notes}</Text>
        </Section>
      ) : null}
      <VisitsSection visits={visits} onOpen={onOpenVisit} />
      <View className="border-t border-divider pt-1">
        {actions && !isCancelled(accommodation) && (
          <Row
            icon="weather-night"
            title={t('oneMoreNight')}
            onPress={actions.extend}
            testID="accommodation-detail-extend"
          />
        )}
        <Row
          icon="repeat"
          title={t('again')}
          onPress={onAgain}
          testID="accommodation-detail-again"
        />
        <Row
          icon="map-outline"
          title={t('openTrip')}
          subtitle={tripTitle}
          chevron
          onPress={onOpenTrip}
          testID="accommodation-detail-trip"
        />
        {actions && (
          <DeleteRow
            name={name}
            payments={payments}
            onDelete={actions.remove}
          />
        )}
      </View>
    </HeroFrame>
  );
}
