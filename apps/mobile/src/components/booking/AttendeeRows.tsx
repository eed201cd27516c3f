import { inAttendeeOrder } from '@center/core';
import type { Attendee, Face } from '@center/core/contracts';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { Button } from '@components/ui/Button';
import { ListRow } from '@components/ui/ListRow';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useMe } from '@hooks/useMe';
import { navigate } from '@routes/navigation';
import { useLocale } from '@stores/language.store';

const FOLDED_ROWS = 6;
/** Folding away fewer rows than this would save no room. */
const WORTH_FOLDING = 3;

function MyRow(): ReactElement {
  const { t } = useWording();
  const { display_name, avatar_url, show_in_attendee_lists: visible } = useMe();
  return (
    <ListRow
      leading={<Avatar name={display_name} url={avatar_url} />}
      title={display_name ?? t('common.member')}
      subtitle={t(visible ? 'booking.attendees.visible' : 'booking.attendees.hidden')}
      trailing={<Pill label={t('booking.attendees.you')} />}
      onPress={() => navigate('Preferences')}
    />
  );
}

const OtherRow = memo(function OtherRow({ display_name, avatar_url }: Face): ReactElement {
  const { t } = useWording();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={display_name} url={avatar_url} />
      <Text color={display_name ? 'ink' : 'muted'} className="flex-1">
        {display_name ?? t('common.member')}
      </Text>
    </View>
  );
});

export function AttendeeRows({ attendees }: { attendees: Attendee[] }): ReactElement {
  const { t } = useWording();
  const locale = useLocale();
  const [unfolded, setUnfolded] = useState(false);
  const ordered = useMemo(() => inAttendeeOrder(attendees, locale), [attendees, locale]);
  const more = ordered.length - FOLDED_ROWS;
  const isFolded = !useDeferredValue(unfolded) && more >= WORTH_FOLDING;

  return (
    <>
      <View role="list" className="gap-2.5">
        {(isFolded ? ordered.slice(0, FOLDED_ROWS) : ordered).map((attendee, index) => (
          // Members are sent no ids of each other.
          <View key={index} role="listitem">
            {attendee.is_me ? (
              <MyRow />
            ) : (
              <OtherRow display_name={attendee.display_name} avatar_url={attendee.avatar_url} />
            )}
          </View>
        ))}
      </View>
      {isFolded && (
        <Button
          compact
          variant="ghost"
          label={t('booking.attendees.more', { number: more })}
          loading={unfolded}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
