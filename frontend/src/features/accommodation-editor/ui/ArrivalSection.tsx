import { useWatch } from 'react-hook-form';

import { FormTime } from '@/shared/form';
import { useFormat } from '@/shared/i18n';

import { Input } from './Input';
import { HALF, Pair } from './Pair';
import { type FormProps, idOf, useEditorText } from './parts';
import { Section, summaryOf } from './Section';

const usualTimes = { checkInTime: '15:00', checkOutTime: '11:00' };
const times = ['checkInTime', 'checkOutTime'] as const;

export function ArrivalSection({ form }: FormProps) {
  const t = useEditorText();
  const format = useFormat();
  const { control } = form;
  const [kind, checkInTime, pitchNumber] = useWatch({
    control,
    name: ['kind', 'checkInTime', 'pitchNumber'],
  });
  const spot =
    kind === 'hotel' || kind === 'holiday_rental'
      ? 'roomNumber'
      : 'pitchNumber';
  return (
    <Section
      form={form}
      holds={[...times, 'people', 'pitchNumber', 'arrivalNotes']}
      icon="key-outline"
      title={t('arrival.title')}
      summary={summaryOf(
        checkInTime && format.time(checkInTime),
        pitchNumber && t(`accommodation:${spot}`, { number: pitchNumber })
      )}
      testID={idOf('arrival')}
    >
      <Pair>
        {times.map((name) => (
          <FormTime
            key={name}
            clearable
            control={control}
            name={name}
            label={t(`arrival.${name}`)}
            startAt={usualTimes[name]}
            className={HALF}
            testID={idOf(name)}
          />
        ))}
      </Pair>
      <Pair>
        <Input
          form={form}
          name="people"
          label={t('arrival.people')}
          keyboard="whole"
          className={HALF}
        />
        <Input
          form={form}
          name="pitchNumber"
          label={t(`arrival.${spot}`)}
          keyboard="code"
          className={HALF}
        />
      </Pair>
      <Input
        multiline
        form={form}
        name="arrivalNotes"
        label={t('arrival.notes')}
        hint={t('arrival.notesHint')}
        autoCorrect={false}
      />
    </Section>
  );
}
