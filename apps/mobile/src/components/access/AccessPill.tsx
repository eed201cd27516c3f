import type { AccessStatus } from '@center/core';
import type { ReactElement } from 'react';

import { Pill } from '@components/ui/Pill';
import type { Tone } from '@constants/theme';
import { useWording } from '@contexts/Wording';

type State = AccessStatus<unknown>['state'];

const TONES: Record<State, Tone> = {
  active: 'success',
  ending_soon: 'warning',
  day_pass: 'info',
  starts_later: 'accent',
  expired: 'danger',
  none: 'neutral',
};

export function AccessPill({ state }: { state: State }): ReactElement {
  const { t } = useWording();
  return <Pill testID="access-status" tone={TONES[state]} label={t(`access.status.${state}`)} />;
}
