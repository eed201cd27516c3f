import type { ReactElement } from 'react';

import { ChoiceGroup } from './ChoiceGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three short choices side by side. More, or longer ones, are a `ChipGroup`. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <ChoiceGroup label={label} className="bg-neutral-soft flex-row rounded-2xl">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className="shrink grow rounded-2xl p-1"
          >
            <View className={`grow justify-center rounded-xl px-2.5 ${selected ? 'bg-brand' : ''}`}>
              <Text variant="label" color={selected ? 'white' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ChoiceGroup>
  );
}
