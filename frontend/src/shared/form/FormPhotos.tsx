import { type ComponentProps, useContext } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type PhotoDraft, PhotosField } from '@/shared/photos';

import { ReportBusy } from './busy';
import { type Binding, useField } from './useField';

type FormPhotosProps<Values extends FieldValues> = Binding<
  Values,
  PhotoDraft[]
> &
  Omit<
    ComponentProps<typeof PhotosField>,
    'value' | 'onChange' | 'onBusyChange'
  >;

export function FormPhotos<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormPhotosProps<Values>) {
  const { value, onChange } = useField<Values, PhotoDraft[]>({ control, name });
  return (
    <PhotosField
      {...props}
      value={value}
      onChange={onChange}
      onBusyChange={useContext(ReportBusy)}
    />
  );
}
