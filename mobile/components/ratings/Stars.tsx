import { countOf, STARS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useField } from '@/components/form';
import { FieldNote, YardIcon, YardPressable, YardText } from '@/components/ui';

const WORDS = ['Bad', 'Poor', 'Fair', 'Good', 'Excellent'];

export function StarRow({ stars }: { stars: number }): ReactElement {
  const halves = Math.round(stars * 2) / 2;
  return (
    <View accessible role="img" aria-label={countOf(halves, 'star')} className="flex-row gap-0.5">
      {STARS.map((star) => (
        <YardIcon
          key={star}
          size={16}
          color="amber"
          name={star <= halves ? 'star' : star - 0.5 === halves ? 'star-half' : 'star-outline'}
        />
      ))}
    </View>
  );
}

export function StarsField({ name }: { name: string }): ReactElement {
  const { value, onChange, error } = useField(name);
  return (
    <View className="items-center gap-2 py-1">
      <View role="radiogroup" aria-label="Stars" className="w-full max-w-[400px] flex-row">
        {STARS.map((star) => (
          <YardPressable
            key={star}
            role="radio"
            label={`${countOf(star, 'star')}, ${WORDS[star - 1]}`}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            className="flex-1 items-center gap-1 py-1"
          >
            <YardIcon
              size={46}
              name={star <= value ? 'star' : 'star-outline'}
              color={star <= value ? 'amber' : 'faint'}
            />
            <YardText variant="caption" color={star === value ? 'ink' : 'faint'}>
              {WORDS[star - 1]}
            </YardText>
          </YardPressable>
        ))}
      </View>
      <FieldNote error={error} />
    </View>
  );
}
