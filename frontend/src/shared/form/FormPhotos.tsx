import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type PhotoDraft, PhotosField } from '@/shared/photos';

import { type Binding, useField } from './useField';

type FormPhotosProps<Values extends FieldValues> = Binding<
  Values,
  PhotoDraft[]
> &
  Omit<ComponentProps<typeof PhotosField>, 'value' | 'onChange'>;

export function FormPhotos<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormPhotosProps<Values>) {
  const { value, onChange } = useField<Values, PhotoDraft[]>({ control, name });
  return <PhotosField {...props} value={value} onChange={onChange} />;
}
