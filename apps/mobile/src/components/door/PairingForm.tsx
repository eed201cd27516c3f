import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EntryFrame } from '@components/auth/EntryFrame';
import { LanguagePicker } from '@components/language/LanguagePicker';
import { Button } from '@components/ui/Button';
import { useWording } from '@contexts/Wording';
import { usePairDoor } from '@hooks/useDoorPairing';
import { useErrorText } from '@hooks/useErrorText';

import { KeyField } from './KeyField';

export function PairingForm(): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const [key, setKey] = useState('');
  const pair = usePairDoor();

  return (
    <EntryFrame
      title={t('door.title')}
      subtitle={t('door.pair.subtitle')}
      footer={
        <Button variant="ghost" label={t('common.back')} onPress={() => navigation.goBack()} />
      }
    >
      <LanguagePicker />
      <KeyField
        hint={t('door.pair.hint')}
        error={pair.error ? errorText(pair.error) : undefined}
        value={key}
        onChangeText={setKey}
        onSubmitEditing={() => pair.mutate(key)}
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
