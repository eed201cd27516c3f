import { MINUTE } from '@center/core';
import { levelSchema } from '@center/core/contracts/classes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '@components/staff/ChoiceField';
import { SubmitBar } from '@components/staff/SubmitBar';
import { Card } from '@components/ui/Card';
import { DiscardGuard } from '@components/ui/DiscardGuard';
import { FormField } from '@components/ui/FormField';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Skeleton } from '@components/ui/Skeleton';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useDisciplines } from '@hooks/useDisciplines';
import { useNow } from '@hooks/useNow';
import type { StaffWrite } from '@hooks/useStaffWrite';
import {
  classFormSchema,
  startProblem,
  type ClassDraft,
  type ClassFormValues,
} from '@utils/classForm';
import { showToast } from '@utils/toast';

import { StartFields } from './StartFields';

const resolver = zodResolver(classFormSchema);

interface Props {
  header: ReactNode;
  initial: ClassFormValues;
  /** What is being edited: a class that has started can no longer move. */
  subject: 'new' | 'upcoming' | 'started';
  save: Pick<StaffWrite, 'isPending' | 'isSuccess' | 'error'>;
  onSubmit: (draft: ClassDraft) => void;
  children?: ReactNode;
}

export function ClassForm({
  header,
  initial,
  subject,
  save,
  onSubmit,
  children,
}: Props): ReactElement {
  const { t, format } = useWording();
  const zone = useCenter().time_zone;
  const now = useNow(MINUTE);
  const disciplines = useDisciplines();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver,
    defaultValues: initial,
  });
  const [day, time, repeat_weeks] = useWatch({ control, name: ['day', 'time', 'repeat_weeks'] });
  const isNew = subject === 'new';
  const canMove = subject !== 'started';
  const problem =
    canMove && day && time ? startProblem({ day, time, repeat_weeks }, now, zone) : null;

  // The field at fault may have scrolled out of sight.
  const pointOut = (): void => showToast(t('staff.editor.checkFields'), 'danger');
  const submit = handleSubmit((draft) => {
    if (!problem) return onSubmit(draft);
    setFocus('time');
    pointOut();
  }, pointOut);

  const footer = (
    <SubmitBar
      label={isNew ? t('staff.editor.create', { count: repeat_weeks }) : t('common.save')}
      error={save.error}
      loading={save.isPending}
      onPress={submit}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Card>
        <ChoiceField
          control={control}
          name="discipline_id"
          label={t('schedule.discipline')}
          options={(disciplines.data ?? []).map((one) => ({
            value: one.id,
            label: format.name(one),
            dot: one.color,
          }))}
        />
        <QueryView query={disciplines} skeleton={<Skeleton className="h-24 rounded-2xl" />}>
          {() => null}
        </QueryView>
      </Card>
      <Card>
        <StartFields control={control} problem={problem} canMove={canMove} canRepeat={isNew} />
      </Card>
      <Card>
        <FormField
          control={control}
          name="coach_name"
          label={t('booking.coach')}
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('room')}
        />
        <View className="flex-row gap-3">
          <FormField
            control={control}
            name="room"
            label={t('booking.room')}
            className="flex-[3]"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('capacity')}
          />
          <FormField
            control={control}
            name="capacity"
            label={t('staff.editor.capacity')}
            className="flex-[2]"
            inputMode="numeric"
          />
        </View>
        <ChoiceField
          control={control}
          name="level"
          label={t('staff.editor.level')}
          options={levelSchema.options.map((value) => ({
            value,
            label: t(`common.level.${value}`),
          }))}
        />
        <FormField
          control={control}
          name="description"
          label={t('staff.editor.description')}
          multiline
        />
      </Card>
      {children}
      <DiscardGuard when={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}
