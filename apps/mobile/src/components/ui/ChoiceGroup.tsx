import type { ReactElement, ReactNode } from 'react';

import { View } from './View';

export interface ChoiceGroupProps {
  role?: 'radiogroup' | 'tablist';
  /** Names the group for screen readers. */
  label?: string;
  className: string;
  children: ReactNode;
}

/** Holds radios or tabs, of which one is chosen. */
export function ChoiceGroup({
  role = 'radiogroup',
  label,
  ...rest
}: ChoiceGroupProps): ReactElement {
  return <View role={role} aria-label={label} {...rest} />;
}
