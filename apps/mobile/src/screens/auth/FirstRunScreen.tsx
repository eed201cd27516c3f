import type { ReactElement } from 'react';

import { EntryFrame } from '@components/auth/EntryFrame';
import { PersonalDetailsForm } from '@components/profile/PersonalDetailsForm';
import { Button } from '@components/ui/Button';
import { useWording } from '@contexts/Wording';
import { useLeave } from '@hooks/useLeave';
import { useMe } from '@hooks/useMe';

export function FirstRunScreen(): ReactElement {
  const { t } = useWording();
  const { email } = useMe();
  const leave = useLeave();

  return (
    <EntryFrame
      title={t('auth.firstRun.title')}
      subtitle={t('auth.firstRun.subtitle', { email })}
      footer={
        <Button
          variant="ghost"
          label={t('auth.firstRun.notMe')}
          onPress={() => leave.mutate('here')}
        />
      }
    >
      <PersonalDetailsForm />
    </EntryFrame>
  );
}
