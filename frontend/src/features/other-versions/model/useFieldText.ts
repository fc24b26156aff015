import { type Extra, facilities, type Version } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { contentOf } from '@/logbook/sync';
import { useFormat } from '@/shared/i18n';

import { type Field, fieldKinds } from './differences';

/** Where the label of a field's code may stand. */
function labelKeys(field: Field, code: string): string[] {
  if (field === 'category') return [`expenses:category.${code}`];
  if (field === 'status') return [`trips:status.${code}`];
  if (field === 'priceBasis') return [`accommodation:priceBasis.${code}`];
  if (field === 'bookingStatus') return [`accommodation:status.${code}`];
  if (field === 'type') return [`vehicles:type.${code}`];
  if (field === 'fuel') return [`vehicles:fuel.${code}`];
  return [`accommodation:kind.${code}`, `places:kind.${code}`];
}

/** A field's value as the user's screens would write it. */
export function useFieldText(): (version: Version, field: Field) => string {
  const { t } = useTranslation(['sync', 'common', 'accommodation']);
  const format = useFormat();
  const flag = (value: boolean) => t(value ? 'common:yes' : 'common:no');

  return (version, field) => {
    const content = contentOf(version);
    const money = (amount: number) =>
      format.money(amount, String(content.currency));
    const extra = ({
      label,
      kind,
      basis,
      amount,
      people,
      quantity,
      meterStart,
      meterEnd,
    }: Extra) =>
      [
        label || t(`accommodation:extra.${kind}`),
        money(amount),
        t(`accommodation:extraBasis.${basis}`),
        ...[people, quantity, meterStart, meterEnd].flatMap((value) =>
          value === undefined ? [] : format.number(value)
        ),
      ].join(' · ');
    const writers = {
      text: String,
      flag,
      money,
      day: format.day,
      time: format.time,
      instant: format.instant,
      distance: format.distance,
      length: format.length,
      country: format.countryName,
      number: (value: number) => format.number(value, 6),
      choice: (code: string) =>
        t(labelKeys(field, code), { defaultValue: code }),
      extras: (extras: Extra[]) => extras.map(extra).join('\n'),
      facilities: (known: Record<string, boolean>) =>
        facilities
          .filter((name) => name in known)
          .map(
            (name) =>
              `${t(`accommodation:facility.${name}`)} · ${flag(known[name])}`
          )
          .join('\n'),
    };
    const value = content[field];
    return (
      (value !== undefined && writers[fieldKinds[field]](value as never)) ||
      t('versions.empty')
    );
  };
}
