import type { Profile } from '@center/core/contracts';
import { useState, type ReactElement } from 'react';

import { Banner } from '@components/ui/Banner';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { deletionDueOn } from '@utils/members';

import { EraseDialog } from './AccountDialogs';

export function DeletionNotice({ profile }: { profile: Profile }): ReactElement | null {
  const { t, format } = useWording();
  const zone = useCenter().time_zone;
  const [isErasing, setErasing] = useState(false);
  if (!profile.deletion_requested_at) return null;

  const date = format.date(deletionDueOn(profile.deletion_requested_at, zone));
  return (
    <>
      <Banner
        icon="trash"
        message={t('desk.deletions.notice', { date })}
        action={{ label: t('desk.deletions.complete'), onPress: () => setErasing(true) }}
      />
      {isErasing && <EraseDialog profile={profile} onClose={() => setErasing(false)} />}
    </>
  );
}
