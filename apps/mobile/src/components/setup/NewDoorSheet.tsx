import { newDoorInput } from '@center/core/contracts/door';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@components/ui/FormField';
import { FormSheet } from '@components/ui/FormSheet';
import { useWording } from '@contexts/Wording';
import { useAddDoor, type KeyedDoor } from '@hooks/useSetup';

const resolver = zodResolver(newDoorInput);

interface Props {
  onAdded: (door: KeyedDoor) => void;
  onClose: () => void;
}

export function NewDoorSheet({ onAdded, onClose }: Props): ReactElement {
  const { t } = useWording();
  const add = useAddDoor();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { id: '' } });
  const submit = handleSubmit(async ({ id }) => {
    // Awaited, so that the key still arrives if the sheet was closed meanwhile.
    const door = await add.mutateAsync(id).catch(() => null);
    if (!door) return;
    onAdded(door);
    onClose();
  });

  return (
    <FormSheet
      title={t('desk.doors.add')}
      isDirty={formState.isDirty}
      error={add.error}
      action={{ label: t('desk.doors.makeKey'), loading: add.isPending, onPress: submit }}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="id"
        label={t('desk.doors.name')}
        hint={t('desk.doors.nameHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
