import { DAY, MINUTE, toMillis } from '@center/core';
import type { Booking, ClassSession, ScheduledClass } from '@center/core/contracts';
import { memo, type ReactElement, type ReactNode } from 'react';

import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { colors } from '@constants/theme';
import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording, type Format } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';
import { prefetchClass } from '@hooks/useSchedule';
import { navigate } from '@routes/navigation';
import { isOver, standingOf } from '@utils/standing';

import { Faces } from './Faces';
import { Occupancy } from './Occupancy';
import { StandingPill } from './StandingPill';

export function openClass(id: string): void {
  navigate('ClassDetail', { id });
}

/** Short enough for the column under the time: "Tomorrow", "Saturday" or "30 Dec". */
function briefDay(startsAt: string, now: number, format: Format): string {
  const relative = format.relativeDay(startsAt, now);
  if (relative !== format.shortDay(startsAt)) return relative;
  const ahead = toMillis(startsAt) - now;
  return ahead > 0 && ahead < 6 * DAY ? format.weekday(startsAt) : format.shortDate(startsAt);
}

interface Props {
  /** One from the schedule also shows its faces and free places. */
  session: ClassSession | ScheduledClass;
  booking?: Booking | null;
  /** Outside a day's list: shows the day and the room, in place of the length and the level. */
  dated?: boolean;
  onPress?: (id: string) => void;
  /** Controls of their own, under the part that opens the class. */
  children?: ReactNode;
}

export const ClassCard = memo(function ClassCard({
  session,
  booking = 'my_booking' in session ? session.my_booking : null,
  dated,
  onPress = openClass,
  children,
}: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow(MINUTE);
  const discipline = useDisciplineLook()(session.discipline_id);
  const over = isOver(session, now);
  const ink = over ? 'muted' : 'ink';
  const struck = session.status === 'cancelled' ? 'line-through' : '';

  return (
    <Card flush stripe={over ? colors.faded : discipline.color} testID={`class-${session.id}`}>
      <Touchable
        onPressIn={() => prefetchClass(session.id)}
        onPress={() => onPress(session.id)}
        className="gap-2 rounded-3xl px-4 pb-3.5 pt-[18px]"
      >
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="max-w-full grow basis-36 flex-row gap-3">
            <View className={dated ? 'min-w-[4.25rem]' : 'min-w-14'}>
              <Text variant="heading" color={ink} className={struck}>
                {format.time(session.starts_at)}
              </Text>
              <Text variant="caption">
                {dated
                  ? briefDay(session.starts_at, now, format)
                  : t('schedule.minutes', { minutes: session.duration_min })}
              </Text>
            </View>
            <View className="flex-1">
              <Text variant="heading" color={ink} className={struck}>
                {discipline.name}
              </Text>
              <Text variant="caption">
                {session.coach_name} · {dated ? session.room : t(`common.level.${session.level}`)}
              </Text>
            </View>
          </View>
          <StandingPill
            standing={standingOf(session, booking, now)}
            position={booking?.waitlist_pos}
          />
        </View>
        {session.cancel_reason ? (
          <Text variant="small" numberOfLines={2}>
            {session.cancel_reason}
          </Text>
        ) : null}
        {'faces' in session && !over && (
          <Occupancy session={session} color={discipline.color}>
            <Faces session={session} />
          </Occupancy>
        )}
      </Touchable>
      {children}
    </Card>
  );
});
