import type { Profile } from '@center/core/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useFormat } from '@hooks/useFormat';

import { MemberRow } from './MemberRow';

export function ContactCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone, birth_date, emergency_contact } = profile;

  return (
    <Card>
      <MemberRow member={profile} />
      {phone ? (
        <ListRow icon="call" tone="info" caption={t('desk.file.phone')} title={phone} />
      ) : null}
      {birth_date ? (
        <ListRow
          icon="gift"
          tone="accent"
          caption={t('desk.file.birthDate')}
          title={format.date(birth_date)}
        />
      ) : null}
      {emergency_contact ? (
        <ListRow
          icon="medkit"
          tone="danger"
          caption={t('desk.file.emergencyContact')}
          title={emergency_contact}
        />
      ) : null}
    </Card>
  );
}
