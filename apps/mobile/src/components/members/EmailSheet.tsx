import { memberChangesInput } from '@center/core/contracts/members';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@components/ui/FormField';
import { FormSheet } from '@components/ui/FormSheet';
import { useWording } from '@contexts/Wording';
import { useChangeMember } from '@hooks/useMembers';
import { savedThen } from '@utils/savedThen';

import type { AccountStepProps } from './AccountDialogs';

const resolver = zodResolver(memberChangesInput);

export function EmailSheet({ profile, onClose }: AccountStepProps): ReactElement {
  const { t } = useWording();
  const change = useChangeMember(profile.id);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { email: profile.email },
  });
  const submit = handleSubmit((changes) => change.mutate(changes, savedThen(onClose)));

  return (
    <FormSheet
      title={t('desk.account.email.action')}
      isDirty={formState.isDirty}
      error={change.error}
      action={{ label: t('common.save'), loading: change.isPending, onPress: submit }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="email"
        label={t('desk.account.email.label')}
        hint={t('desk.account.email.hint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
