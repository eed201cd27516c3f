import type { ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { useWording } from '@contexts/Wording';
import { useMe } from '@hooks/useMe';
import { navigate } from '@routes/navigation';

import { PersonalRows } from './PersonalRows';

export function DetailsCard(): ReactElement {
  const { t } = useWording();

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
