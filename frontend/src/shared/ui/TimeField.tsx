import { useFormat } from '@/shared/i18n';

import type { PickedFieldProps } from './moment';
import { MomentField } from './MomentField';

export type TimeFieldProps = PickedFieldProps;

export function TimeField(props: TimeFieldProps) {
  const format = useFormat();
  const shown = props.value && format.time(props.value);
  return <MomentField {...props} mode="time" shown={shown} />;
}
