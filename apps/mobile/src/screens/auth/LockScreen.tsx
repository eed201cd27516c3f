import { useState, type ReactElement } from 'react';

import { EntryFrame } from '@components/auth/EntryFrame';
import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useUnlock } from '@hooks/useLock';

import { WelcomeScreen } from './WelcomeScreen';

/** Shows nothing of the member's, not even their e-mail address. */
export function LockScreen(): ReactElement {
  const { t } = useWording();
  const { name } = useCenter();
  const { ask, isAsking, hasFailed, triesLeft } = useUnlock();
  const [prefersEmail, setPrefersEmail] = useState(false);

  if (prefersEmail) return <WelcomeScreen />;
  if (triesLeft === 0) return <WelcomeScreen notice={t('lock.fallback')} />;
  return (
    <EntryFrame title={name} subtitle={t('lock.locked')}>
      {hasFailed && <Banner message={t('lock.triesLeft', { count: triesLeft })} />}
      <Button icon="finger-print" label={t('lock.unlock')} loading={isAsking} onPress={ask} />
      <Button variant="ghost" label={t('lock.useEmail')} onPress={() => setPrefersEmail(true)} />
    </EntryFrame>
  );
}
