import { MAX_REPEAT_WEEKS } from '@center/core';
import type { ReactElement } from 'react';

import { Labelled } from '@components/staff/Labelled';
import { ChipGroup } from '@components/ui/ChipGroup';
import { useWording } from '@contexts/Wording';

/** What a series starts with, and is extended by, unless staff choose otherwise. */
export const USUAL_WEEKS = 4;

const OPTIONS = Array.from({ length: MAX_REPEAT_WEEKS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface Props {
  value: number;
  onChange: (weeks: number) => void;
}

export function WeeksChoice(choice: Props): ReactElement {
  const label = useWording().t('staff.editor.weeks');
  return (
    <Labelled label={label}>
      <ChipGroup label={label} options={OPTIONS} {...choice} />
    </Labelled>
  );
}
