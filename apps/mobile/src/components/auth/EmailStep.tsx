import type { ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Field } from '@components/ui/Field';
import { InlineError } from '@components/ui/InlineError';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useErrorText } from '@hooks/useErrorText';
import { isBadInput, useRequestCode } from '@hooks/useSignIn';

interface Props {
  email: string;
  onChange: (email: string) => void;
  onSent: (email: string) => void;
}

export function EmailStep({ email, onChange, onSent }: Props): ReactElement {
  const { t } = useWording();
  const errorText = useErrorText();
  const request = useRequestCode();
  const isMistyped = isBadInput(request.error);

  function send(): void {
    const address = email.trim().toLowerCase();
    if (!request.isPending) request.mutate(address, { onSuccess: () => onSent(address) });
  }

  return (
    <>
      <Field
        testID="email-input"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        value={email}
        onChangeText={onChange}
        onSubmitEditing={send}
        error={
          isMistyped && request.variables === email.trim().toLowerCase()
            ? errorText('invalid_email')
            : undefined
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {!isMistyped && <InlineError error={request.error} />}
      <Button
        testID="send-code"
        label={t('auth.sendCode')}
        icon="arrow-forward"
        loading={request.isPending}
        onPress={send}
      />
      <Text variant="caption" className="text-center">
        {t('auth.noPassword')}
      </Text>
    </>
  );
}
