import { useCallback, type ReactElement } from 'react';

import { PersonalDetailsForm } from '@components/profile/PersonalDetailsForm';
import { Card } from '@components/ui/Card';
import { DetailHeader } from '@components/ui/DetailHeader';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { navigate } from '@routes/navigation';
import { showToast } from '@utils/toast';

export function EditProfileScreen(): ReactElement {
  const { t } = useWording();
  const finish = useCallback(() => {
    showToast(t('profile.saved'));
    navigate('Profile');
  }, [t]);

  return (
    <Screen header={<DetailHeader title={t('profile.edit')} />}>
      <Card>
        <PersonalDetailsForm onSaved={finish} />
      </Card>
      <Text variant="small" className="px-1">
        {t('profile.emailHint')}
      </Text>
    </Screen>
  );
}
