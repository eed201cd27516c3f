import type { Profile } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ui/ListRow';
import { useWording } from '@contexts/Wording';

export function PersonalRows({ profile }: { profile: Profile }): ReactElement {
  const { t, format } = useWording();
  const { birth_date, phone, emergency_contact } = profile;
  const notSet = t('profile.notSet');

  return (
    <>
      <ListRow
        icon="gift"
        tone="accent"
        caption={t('profile.birthDate')}
        title={birth_date ? format.date(birth_date) : notSet}
      />
      <ListRow icon="call" tone="info" caption={t('profile.phone')} title={phone ?? notSet} />
      <ListRow
        icon="medkit"
        tone="danger"
        caption={t('profile.emergencyContact')}
        title={emergency_contact ?? notSet}
      />
    </>
  );
}
