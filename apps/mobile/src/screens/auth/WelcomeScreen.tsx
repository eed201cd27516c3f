import { useState, type ReactElement } from 'react';

import { CodeStep } from '@components/auth/CodeStep';
import { DemoAccounts } from '@components/auth/DemoAccounts';
import { EmailStep } from '@components/auth/EmailStep';
import { EntryFrame } from '@components/auth/EntryFrame';
import { LanguagePicker } from '@components/language/LanguagePicker';
import { Banner } from '@components/ui/Banner';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';

export function WelcomeScreen({ notice }: { notice?: string }): ReactElement {
  const { t } = useWording();
  const { name } = useCenter();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);

  return (
    <EntryFrame
      title={name}
      subtitle={t('auth.tagline')}
      footer={<DemoAccounts onPick={sentTo ? undefined : setEmail} />}
    >
      <LanguagePicker />
      {notice ? <Banner tone="info" message={notice} /> : null}
      {sentTo ? (
        <CodeStep email={sentTo} onChangeAddress={() => setSentTo(null)} />
      ) : (
        <EmailStep email={email} onChange={setEmail} onSent={setSentTo} />
      )}
    </EntryFrame>
  );
}
