import { nameOf } from '@center/core';
import type { RosterEntry } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { StandingPill } from '@components/schedule/StandingPill';
import { Avatar } from '@components/ui/Avatar';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';

import { AttendanceBox } from './AttendanceBox';

interface Props {
  entry: RosterEntry;
  takesAttendance: boolean;
  onPress: () => void;
}

export function RosterRow({ entry, takesAttendance, onPress }: Props): ReactElement {
  const { t } = useWording();
  const { member, status, waitlist_pos } = entry;

  return (
    <View className="flex-row items-center gap-1">
      <Touchable onPress={onPress} className="flex-1 flex-row items-center gap-3">
        <Avatar name={member.display_name} url={member.avatar_url} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink">
              {nameOf(member)}
            </Text>
            {(status === 'no_show' || status === 'waitlisted') && (
              <StandingPill standing={status} position={waitlist_pos} />
            )}
          </View>
          <View className="flex-row items-center gap-1.5">
            <Icon name="medkit" size={12} color="muted" />
            <Text variant="caption" className="flex-1">
              {member.emergency_contact ?? t('staff.roster.noContact')}
            </Text>
          </View>
        </View>
        {!takesAttendance && <Icon name="chevron-forward" color="muted" />}
      </Touchable>
      {takesAttendance && <AttendanceBox entry={entry} name={nameOf(member)} />}
    </View>
  );
}
