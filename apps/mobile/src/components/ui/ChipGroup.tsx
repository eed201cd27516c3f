import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; dot?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One row that scrolls through the gutter, instead of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  scroll,
}: Props<Value>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scroll ? 'px-4' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          dot={option.dot}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;

  return (
    <View className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
    </View>
  );
}
