import type { ReactElement } from 'react';

import { Pill } from '@components/ui/Pill';
import type { Tone } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import type { Standing } from '@utils/standing';

const TONES: Record<Exclude<Standing, 'open'>, Tone> = {
  booked: 'success',
  attended: 'success',
  waitlisted: 'warning',
  cancelled: 'danger',
  started: 'info',
  no_show: 'neutral',
  left: 'neutral',
  unplaced: 'neutral',
  finished: 'neutral',
};

interface Props {
  standing: Standing;
  position?: number | null;
}

export function StandingPill({ standing, position }: Props): ReactElement | null {
  const { t } = useWording();
  if (standing === 'open') return null;
  return (
    <Pill
      tone={TONES[standing]}
      label={t(`schedule.standing.${standing}`, { position: position ?? 1 })}
    />
  );
}
