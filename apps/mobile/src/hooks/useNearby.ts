import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type PermissionStatus,
} from 'expo-location';

import { useNearbyStore } from '@stores/nearby.store';
import { metresBetween } from '@utils/distance';

import { useCenter } from './useCenter';

const NEAR_METRES = 150;
const CHECK_EVERY_MS = 15_000;

// Without `maximumAge`, a browser answers with its first position for ever.
// Android would otherwise offer to turn location on at every check.
const POSITION_OPTIONS = {
  accuracy: Accuracy.Balanced,
  maximumAge: 0,
  mayShowUserSettingsDialog: false,
};

const nearbyKeys = { permission: ['location-permission'], isNear: ['near-center'] } as const;

interface LocationSetting {
  permission: `${PermissionStatus}` | 'unavailable';
  isOn: boolean;
  change(isOn: boolean): void;
}

export function useLocationSetting(): LocationSetting {
  const client = useQueryClient();
  const switchedOff = useNearbyStore((state) => state.switchedOff);
  const { data: status = 'undetermined', isError } = useQuery({
    queryKey: nearbyKeys.permission,
    queryFn: async () => (await getForegroundPermissionsAsync()).status,
    refetchOnWindowFocus: 'always',
  });
  const ask = useMutation({
    mutationFn: () => requestForegroundPermissionsAsync(),
    onSuccess: (answer) => client.setQueryData(nearbyKeys.permission, answer.status),
  });

  return {
    permission: isError ? 'unavailable' : status,
    isOn: status === 'granted' && !switchedOff,
    change(isOn) {
      useNearbyStore.setState({ switchedOff: !isOn });
      if (isOn) ask.mutate();
    },
  };
}

/** Looks only while the screen is in front. The position is compared here, and never kept or sent. */
export function useIsNearCenter(): boolean {
  const { latitude, longitude } = useCenter();
  const { isOn } = useLocationSetting();
  const { data: isNear, isSuccess } = useQuery({
    queryKey: nearbyKeys.isNear,
    queryFn:
      latitude === null || longitude === null
        ? skipToken
        : async () => {
            const { coords } = await getCurrentPositionAsync(POSITION_OPTIONS);
            return metresBetween({ latitude, longitude }, coords) <= NEAR_METRES;
          },
    enabled: useIsFocused() && isOn,
    staleTime: 0,
    refetchInterval: CHECK_EVERY_MS,
  });
  return isOn && isSuccess && isNear;
}
