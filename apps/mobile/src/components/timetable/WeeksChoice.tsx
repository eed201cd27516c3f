import { MAX_REPEAT_WEEKS } from '@center/core';
import type { ReactElement } from 'react';

import { Labelled } from '@components/staff/Labelled';
import { ChipGroup } from '@components/ui/ChipGroup';

/** What a series starts with, and is extended by, unless staff choose otherwise. */
export const USUAL_WEEKS = 4;

const OPTIONS = Array.from({ length: MAX_REPEAT_WEEKS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface Props {
  label: string;
  value: number;
  onChange: (weeks: number) => void;
}

export function WeeksChoice(choice: Props): ReactElement {
  return (
    <Labelled label={choice.label}>
      <ChipGroup options={OPTIONS} {...choice} />
    </Labelled>
  );
}
