import type { ReactElement } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** The colour of a dot before the label. */
  dot?: string;
}

/** One choice of a `ChipGroup`. */
export function Chip({ label, selected, onPress, dot }: Props): ReactElement {
  const box = selected ? 'border-brand bg-brand' : 'border-line bg-white';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-2xl border px-3 ${box}`}
    >
      {dot !== undefined && (
        <View
          className="h-3 w-3 rounded-full border border-white"
          style={{ backgroundColor: dot }}
        />
      )}
      <Text variant="label" color={selected ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
