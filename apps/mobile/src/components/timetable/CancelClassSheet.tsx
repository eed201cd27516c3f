import type { Roster } from '@center/core/contracts';
import { classCancellationInput } from '@center/core/contracts/timetable';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Banner } from '@components/ui/Banner';
import { FormField } from '@components/ui/FormField';
import { FormSheet } from '@components/ui/FormSheet';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useClassName } from '@hooks/useClassName';
import { useCancelClass } from '@hooks/useTimetable';
import { showToast } from '@utils/toast';

import { hasFollowing, ScopeChoice } from './ScopeChoice';

const resolver = zodResolver(classCancellationInput);

interface Props {
  roster: Roster;
  onClose: () => void;
}

export function CancelClassSheet({ roster: { session, reach }, onClose }: Props): ReactElement {
  const { t } = useWording();
  const name = useClassName(session);
  const cancel = useCancelClass(session.id);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { reason: '' } });
  const { value: scope = 'one', onChange } = useController({ control, name: 'scope' }).field;
  const { classes, members } = reach[scope];

  const submit = handleSubmit((cancellation) =>
    cancel.mutate(cancellation, {
      onSuccess: () => {
        showToast(t('staff.cancel.done', { count: classes }));
        onClose();
      },
    }),
  );

  return (
    <FormSheet
      title={t('staff.cancel.title')}
      isDirty={formState.dirtyFields.reason}
      error={cancel.error}
      onClose={onClose}
      action={{
        label: t('staff.cancel.confirm', { count: classes }),
        variant: 'destructive',
        loading: cancel.isPending,
        onPress: submit,
      }}
    >
      <Text color="muted">{name}</Text>
      {hasFollowing(reach) && <ScopeChoice reach={reach} value={scope} onChange={onChange} />}
      <Banner message={t('staff.cancel.affects', { count: members })} />
      <FormField
        control={control}
        name="reason"
        label={t('staff.cancel.reason')}
        hint={t('staff.cancel.reasonHint')}
      />
    </FormSheet>
  );
}
