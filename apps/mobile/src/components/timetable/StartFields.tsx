import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ZoneNotice } from '@components/schedule/ZoneNotice';
import { Labelled } from '@components/staff/Labelled';
import { WallClockInput } from '@components/staff/WallClockInput';
import { Banner } from '@components/ui/Banner';
import { ErrorLine } from '@components/ui/ErrorLine';
import { FormField } from '@components/ui/FormField';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import {
  weeklyDays,
  type ClassDraft,
  type ClassFormValues,
  type StartProblem,
} from '@utils/classForm';

import { RepeatFields } from './RepeatFields';

interface Props {
  control: Control<ClassFormValues, unknown, ClassDraft>;
  problem: StartProblem | null;
  canMove: boolean;
  canRepeat: boolean;
}

export function StartFields({ control, problem, canMove, canRepeat }: Props): ReactElement {
  const { t, format } = useWording();
  const day = useController({ control, name: 'day' });
  const time = useController({ control, name: 'time' });
  const weeks = useController({ control, name: 'repeat_weeks' }).field;
  const start = { day: day.field.value, time: time.field.value, repeat_weeks: weeks.value };
  const lastDay = start.day && start.time && !problem && weeklyDays(start).at(-1);
  const pickers = [
    { mode: 'date', width: 'basis-40', ...day },
    { mode: 'time', width: 'basis-28', ...time },
  ] as const;

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {pickers.map(({ mode, width, field, fieldState: { error } }) => (
          <Labelled
            key={mode}
            label={t(`staff.editor.${mode}`)}
            error={error && t(`staff.editor.${mode}Error`)}
            className={`grow ${width}`}
          >
            <WallClockInput
              ref={field.ref}
              mode={mode}
              label={t(`staff.editor.${mode}`)}
              value={field.value}
              onChange={field.onChange}
              invalid={Boolean(error ?? problem)}
              disabled={!canMove}
            />
          </Labelled>
        ))}
      </View>
      {problem && (
        <ErrorLine
          message={
            problem.kind === 'skipped'
              ? t('staff.editor.skipped', { time: start.time, date: format.date(problem.day) })
              : t('errors.request.in_the_past')
          }
        />
      )}
      {canMove ? <ZoneNotice /> : <Text variant="caption">{t('staff.editor.started')}</Text>}
      <FormField
        control={control}
        name="duration_min"
        label={t('staff.editor.duration')}
        inputMode="numeric"
      />
      {canRepeat && <RepeatFields weeks={weeks.value} onChange={weeks.onChange} />}
      {canMove && lastDay ? (
        <Banner
          tone="brand"
          icon="calendar"
          message={
            weeks.value > 1
              ? t('staff.editor.series', {
                  weekday: format.weekday(start.day),
                  time: start.time,
                  dates: format.dateRange(start.day, lastDay),
                })
              : `${format.day(start.day)} · ${start.time}`
          }
        />
      ) : null}
    </>
  );
}
