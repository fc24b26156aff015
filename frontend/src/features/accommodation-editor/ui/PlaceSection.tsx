import type { Position } from '@camper/domain/geo';
import { matcherFor, searchableText } from '@camper/domain/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoice, useField } from '@/shared/form';
import { useFormat } from '@/shared/i18n';
import { PositionField } from '@/shared/map';

import type { AccommodationValues } from '../model/values';
import { Input } from './Input';
import { type FormProps, idOf, useEditorText } from './parts';
import { Section, summaryOf } from './Section';

interface PlaceSectionProps extends FormProps {
  near?: Position;
  nearbySearch?: ReactNode;
}

export function PlaceSection({ form, near, nearbySearch }: PlaceSectionProps) {
  const t = useEditorText();
  const format = useFormat();
  const { control } = form;
  const position = useField<AccommodationValues, string>({
    control,
    name: 'position',
  });
  const [address, country] = useWatch({
    control,
    name: ['address', 'country'],
  });
  return (
    <Section
      form={form}
      holds={['position', 'address', 'country', 'phone', 'email', 'website']}
      icon="map-marker-outline"
      title={t('place.title')}
      summary={
        summaryOf(address, country && format.countryName(country)) ||
        position.value
      }
      testID={idOf('place')}
    >
      <PositionField
        {...position}
        onChange={(text) => {
          // The id belongs to the campsite that was chosen, not to wherever the pin goes next.
          if (text !== position.value) form.setValue('osmId', '');
          position.onChange(text);
        }}
        near={near}
        testID={idOf('position')}
      >
        {nearbySearch}
      </PositionField>
      <Input form={form} name="address" label={t('place.address')} />
      <FormChoice
        control={control}
        name="country"
        label={t('place.country')}
        noneLabel={t('place.noCountry')}
        options={format
          .countries()
          .map(({ code, name }) => ({ value: code, label: name }))}
        filter={({ label, value }, query) =>
          matcherFor(query)(searchableText(label, value))
        }
        testID={idOf('country')}
      />
      <Input
        form={form}
        name="phone"
        label={t('place.phone')}
        keyboard="phone"
      />
      <Input
        form={form}
        name="email"
        label={t('place.email')}
        keyboard="email"
      />
      <Input
        form={form}
        name="website"
        label={t('place.website')}
        keyboard="url"
      />
    </Section>
  );
}
