import { personalDetailsInput } from '@center/core/contracts/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from '@components/auth/EntryFrame';
import { Button } from '@components/ui/Button';
import { FormField } from '@components/ui/FormField';
import { InlineError } from '@components/ui/InlineError';
import { useLeave } from '@hooks/useLeave';
import { useMe, useUpdateMe } from '@hooks/useMe';

const resolver = zodResolver(personalDetailsInput.omit({ phone: true }));

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const update = useUpdateMe();
  const leave = useLeave();
  const { control, handleSubmit, setFocus } = useForm({
    resolver,
    defaultValues: { display_name: '', birth_date: '', emergency_contact: '' },
  });
  const submit = handleSubmit((details) => update.mutate(details));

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
      <FormField
        control={control}
        name="display_name"
        testID="name-input"
        label={t('auth.firstRun.name')}
        hint={t('auth.firstRun.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('birth_date')}
      />
      <FormField
        control={control}
        name="birth_date"
        testID="birth-date-input"
        label={t('auth.firstRun.birthDate')}
        placeholder={t('auth.firstRun.birthDateExample')}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('emergency_contact')}
      />
      <FormField
        control={control}
        name="emergency_contact"
        testID="emergency-contact-input"
        label={t('auth.firstRun.emergencyContact')}
        hint={t('auth.firstRun.emergencyContactHint')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <InlineError error={update.error} />
      <Button
        testID="finish-first-run"
        label={t('auth.firstRun.finish')}
        loading={update.isPending}
        onPress={submit}
      />
    </EntryFrame>
  );
}
