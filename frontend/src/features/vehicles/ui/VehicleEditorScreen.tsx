import { fuels, vehicleTypes } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { EditorFrame, FormChips, FormText } from '@/shared/form';
import { FormMeasure } from '@/shared/form/FormMeasure';
import { FieldFrame } from '@/shared/ui/FieldFrame';

import type { VehicleForm } from '../model/vehicleForm';
import { vehicleIcons } from '../model/vehicleIcons';

interface VehicleEditorScreenProps {
  editor: VehicleForm;
  /** Absent for a new vehicle. */
  onDelete?: () => void;
}

export function VehicleEditorScreen({
  editor,
  onDelete,
}: VehicleEditorScreenProps) {
  const { t } = useTranslation('vehicles');
  const { control } = editor.form;
  return (
    <EditorFrame
      title={t(onDelete ? 'edit' : 'new')}
      editor={editor}
      deletion={
        onDelete && {
          label: t('delete.action'),
          question: t('delete.question'),
          consequence: t('delete.consequence'),
          onConfirm: onDelete,
        }
      }
      testID="vehicle-editor"
    >
      <FormText
        control={control}
        name="name"
        label={t('field.name')}
        testID="vehicle-editor-name"
      />
      <FieldFrame label={t('field.type')}>
        <FormChips
          control={control}
          name="type"
          label={t('field.type')}
          options={vehicleTypes.map((value) => ({
            value,
            label: t(`type.${value}`),
            icon: vehicleIcons[value],
          }))}
          testID="vehicle-editor-type"
        />
      </FieldFrame>
      <FormText
        control={control}
        name="plate"
        label={t('field.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        testID="vehicle-editor-plate"
      />
      <FormMeasure
        control={control}
        name="lengthM"
        quantity="length"
        label={t('field.length')}
        testID="vehicle-editor-length"
      />
      <FieldFrame label={t('field.fuel')}>
        <FormChips
          control={control}
          name="fuel"
          label={t('field.fuel')}
          options={fuels.map((value) => ({ value, label: t(`fuel.${value}`) }))}
          testID="vehicle-editor-fuel"
        />
      </FieldFrame>
    </EditorFrame>
  );
}
