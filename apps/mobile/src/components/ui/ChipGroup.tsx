import type { ReactElement, ReactNode } from 'react';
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
  /** What scrolls along before the chips. */
  leading?: ReactNode;
}

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  scroll,
  leading,
}: Props<Value>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scroll ? '' : 'flex-wrap'}`}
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
      <ScrollView
        horizontal
        contentContainerClassName="gap-2 px-4"
        showsHorizontalScrollIndicator={false}
      >
        {leading}
        {chips}
      </ScrollView>
    </View>
  );
}
