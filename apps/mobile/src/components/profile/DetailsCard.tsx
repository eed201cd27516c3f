import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { useMe } from '@hooks/useMe';
import { navigate } from '@routes/navigation';

import { PersonalRows } from './PersonalRows';

export function DetailsCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <PersonalRows profile={useMe()} />
      <Button
        variant="secondary"
        icon="create"
        label={t('profile.edit')}
        onPress={() => navigate('EditProfile')}
      />
    </Card>
  );
}
