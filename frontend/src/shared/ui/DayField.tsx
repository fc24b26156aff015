import { useFormat } from '@/shared/i18n';

import type { PickedFieldProps } from './moment';
import { MomentField } from './MomentField';

export type DayFieldProps = PickedFieldProps;

export function DayField(props: DayFieldProps) {
  const format = useFormat();
  const shown = props.value && format.day(props.value);
  return <MomentField {...props} mode="date" shown={shown} />;
}
