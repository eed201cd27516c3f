import { SIGN_IN_CODE_DIGITS } from '@center/core';
import { useState, type ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Field } from '@components/ui/Field';
import { InlineError } from '@components/ui/InlineError';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useErrorText } from '@hooks/useErrorText';
import { isBadInput, useRequestCode, useSignIn } from '@hooks/useSignIn';
import { showToast } from '@utils/toast';

const DIGITS_STYLE = { fontSize: 24, letterSpacing: 8, textAlign: 'center' } as const;

interface Props {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: Props): ReactElement {
  const { t } = useWording();
  const errorText = useErrorText();
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  const resend = useRequestCode();
  const isWrong = isBadInput(signIn.error);

  function submit(digits: string): void {
    if (signIn.isPending) return;
    resend.reset();
    signIn.mutate(
      { email, code: digits },
      { onError: (error) => isBadInput(error) && setCode('') },
    );
  }

  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_DIGITS && digits !== code) submit(digits);
  }

  function sendAgain(): void {
    signIn.reset();
    setCode('');
    resend.mutate(email, { onSuccess: () => showToast(t('auth.sentAgain')) });
  }

  return (
    <>
      <Text color="muted">{t('auth.sentTo', { email })}</Text>
      <Field
        testID="code-input"
        label={t('auth.code')}
        value={code}
        onChangeText={type}
        error={isWrong ? errorText(signIn.error) : undefined}
        style={DIGITS_STYLE}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <InlineError error={resend.error ?? (isWrong ? null : signIn.error)} />
      <Button
        label={t('auth.signIn')}
        loading={signIn.isPending}
        disabled={code.length < SIGN_IN_CODE_DIGITS}
        onPress={() => submit(code)}
      />
      <View className="-my-2 flex-row flex-wrap justify-around">
        <Button
          compact
          variant="ghost"
          label={t('auth.resend')}
          loading={resend.isPending}
          onPress={sendAgain}
        />
        <Button compact variant="ghost" label={t('auth.changeAddress')} onPress={onChangeAddress} />
      </View>
    </>
  );
}
