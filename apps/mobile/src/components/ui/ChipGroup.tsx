import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Chip } from './Chip';
import { ChoiceGroup } from './ChoiceGroup';
import { View } from './View';

/** Wider windows come with a mouse, which cannot drag a row sideways. */
const PHONE_WIDTH = 640;

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; dot?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** On a phone, one row that scrolls through the gutter, instead of wrapping. */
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
  const { width } = useWindowDimensions();
  const scrolls = scroll && width < PHONE_WIDTH;
  const chips = (
    <ChoiceGroup label={label} className={`flex-row gap-2 ${scrolls ? '' : 'shrink flex-wrap'}`}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          dot={option.dot}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChoiceGroup>
  );
  if (!scroll) return chips;
  if (!scrolls) {
    return (
      <View className="flex-row items-start gap-2">
        {leading}
        {chips}
      </View>
    );
  }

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
