import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import { Input } from './Input';
import { type FormProps, idOf, useEditorText } from './parts';
import { Section, summaryOf } from './Section';
import { YesOrNo } from './YesOrNo';

const STARS = [1, 2, 3, 4, 5];

export function ReviewSection({ form }: FormProps) {
  const t = useEditorText();
  const { control } = form;
  const rating = useController({ control, name: 'rating' }).field;
  const wouldReturn = useController({ control, name: 'wouldReturn' }).field;
  const notes = useWatch({ control, name: 'notes' });
  const stars = rating.value ?? 0;
  return (
    <Section
      form={form}
      holds={['notes']}
      icon="star-outline"
      title={t('review.title')}
      summary={summaryOf(stars > 0 && `★ ${stars}`, notes.slice(0, 60))}
      testID={idOf('review')}
    >
      <View
        role="radiogroup"
        aria-label={t('review.rating')}
        className="-ml-1.5 flex-row"
      >
        {STARS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === stars}
            aria-label={t('accommodation:rating', { rating: star })}
            onPress={() => rating.onChange(star === stars ? null : star)}
            testID={idOf(`rating-${star}`)}
            className="h-11 w-11 items-center justify-center"
          >
            <Icon
              name={star <= stars ? 'star' : 'star-outline'}
              tone={star <= stars ? 'action' : 'secondary'}
              size={32}
            />
          </Touchable>
        ))}
      </View>
      <YesOrNo
        label={t('accommodation:wouldReturn')}
        icon="repeat"
        value={wouldReturn.value}
        onChange={wouldReturn.onChange}
        testID={idOf('wouldReturn')}
      />
      <Input multiline form={form} name="notes" label={t('review.notes')} />
    </Section>
  );
}
