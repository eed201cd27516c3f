import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useFormat } from '@hooks/useFormat';
import { useMe } from '@hooks/useMe';
import { navigate } from '@routes/navigation';

export function DetailsCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { birth_date, phone, emergency_contact } = useMe();
  const notSet = t('profile.notSet');

  return (
    <Card>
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
      <Button
        variant="secondary"
        icon="create"
        label={t('profile.edit')}
        onPress={() => navigate('EditProfile')}
      />
    </Card>
  );
}
