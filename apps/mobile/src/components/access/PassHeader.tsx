import { localDate, type AccessStatus } from '@center/core';
import type { Entitlement } from '@center/core/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@components/ui/Avatar';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { colors } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { useCenter } from '@hooks/useCenter';
import { useMe } from '@hooks/useMe';
import { useToday } from '@hooks/useToday';

import { AccessPill } from './AccessPill';

type Status = AccessStatus<Entitlement>;

function PlanLine({ status }: { status: Exclude<Status, { state: 'none' }> }): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const zone = useCenter().time_zone;
  const { product, valid_from, valid_to } = status.entitlement;
  const end = status.admits ? status.until : valid_to;
  const day = localDate(status.state === 'starts_later' ? valid_from : end, zone);
  const date = day.slice(0, 4) === today.slice(0, 4) ? format.shortDate(day) : format.date(day);
  // A renewal may be of another plan, so the current one's name would not fit the date.
  const wording = end === valid_to ? status.state : 'renewed';
  return (
    <Text variant="small" color="white">
      {t(`access.plan.${wording}`, { plan: format.name(product), date })}
    </Text>
  );
}

export function PassHeader({ status }: { status: Status | null }): ReactElement {
  const { display_name, avatar_url } = useMe();
  return (
    <View className="bg-brand flex-row items-center gap-3 p-4">
      <LinearGradient
        colors={[colors.brand, colors['brand-deep']]}
        end={{ x: 1, y: 1 }}
        start={{ x: 0, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="rounded-full border-2 border-white/40">
        <Avatar name={display_name} url={avatar_url} size={44} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="heading" color="white" numberOfLines={1} className="shrink">
            {display_name}
          </Text>
          {status && <AccessPill state={status.state} />}
        </View>
        {status && status.state !== 'none' && <PlanLine status={status} />}
      </View>
    </View>
  );
}
