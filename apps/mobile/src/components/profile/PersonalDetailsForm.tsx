import { personalDetailsInput } from '@center/core/contracts/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@components/ui/Button';
import { FormField } from '@components/ui/FormField';
import { InlineError } from '@components/ui/InlineError';
import { DiscardGuard } from '@components/ui/DiscardGuard';
import { useWording } from '@contexts/Wording';
import { useMe, useUpdateMe } from '@hooks/useMe';
import { dayFirst } from '@utils/dayFirst';

const resolver = zodResolver(personalDetailsInput);

/** The first-run form, and with a phone number added, the form that edits a profile. */
export function PersonalDetailsForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { t } = useWording();
  const me = useMe();
  const update = useUpdateMe();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver,
    defaultValues: {
      display_name: me.display_name ?? '',
      birth_date: me.birth_date ? dayFirst(me.birth_date) : '',
      phone: me.phone ?? '',
      emergency_contact: me.emergency_contact ?? '',
    },
  });
  const submit = handleSubmit((details) => update.mutate(details));
  const isFirstRun = me.display_name === null;

  // In an effect, so that the guard below has stood down before the screen is left.
  useEffect(() => {
    if (update.isSuccess) onSaved?.();
  }, [onSaved, update.isSuccess]);

  return (
    <>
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
        onSubmitEditing={() => setFocus(isFirstRun ? 'emergency_contact' : 'phone')}
      />
      {!isFirstRun && (
        <FormField
          control={control}
          name="phone"
          testID="phone-input"
          label={t('profile.phoneField')}
          keyboardType="phone-pad"
          autoComplete="tel"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('emergency_contact')}
        />
      )}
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
        testID={isFirstRun ? 'finish-first-run' : 'save-profile'}
        label={t(isFirstRun ? 'auth.firstRun.finish' : 'common.save')}
        loading={update.isPending}
        onPress={submit}
      />
      <DiscardGuard when={formState.isDirty && !isFirstRun && !update.isSuccess} />
    </>
  );
}
