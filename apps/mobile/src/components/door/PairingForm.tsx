import { useState, type ReactElement } from 'react';

import { EntryFrame } from '@components/auth/EntryFrame';
import { LanguagePicker } from '@components/language/LanguagePicker';
import { Button } from '@components/ui/Button';
import { Field } from '@components/ui/Field';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { usePairDoor } from '@hooks/useDoorPairing';
import { useErrorText } from '@hooks/useErrorText';

export function PairingForm(): ReactElement {
  const { t } = useWording();
  const { mode } = useCenter();
  const errorText = useErrorText();
  const [key, setKey] = useState('');
  const pair = usePairDoor();

  return (
    <EntryFrame title={t('door.title')} subtitle={t('door.pair.subtitle')}>
      <LanguagePicker />
      <Field
        testID="door-key-input"
        label={t('door.pair.key')}
        hint={t(mode === 'demo' ? 'door.pair.demoHint' : 'door.pair.hint')}
        error={pair.error ? errorText(pair.error) : undefined}
        value={key}
        onChangeText={setKey}
        onSubmitEditing={() => pair.mutate(key)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button
        testID="pair-door"
        icon="link"
        label={t('door.pair.action')}
        loading={pair.isPending}
        onPress={() => pair.mutate(key)}
      />
    </EntryFrame>
  );
}
