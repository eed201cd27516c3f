import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';

import { prepareQrDecoder } from '@gateways/qrDecoder';

interface DoorCamera {
  state: 'off' | 'starting' | 'on' | 'blocked';
  turnOn: () => void;
  reportFailure: () => void;
}

/** Asks for the camera only on request, since a kiosk with a USB scanner needs none. */
export function useDoorCamera(): DoorCamera {
  const [permission, requestPermission] = useCameraPermissions();
  const [hasFailed, setFailed] = useState(false);
  const isAllowed = permission?.granted === true;
  const decoder = useQuery({
    queryKey: ['door', 'decoder'],
    queryFn: () => prepareQrDecoder().then(() => true),
    enabled: isAllowed,
    staleTime: 'static',
    meta: { public: true },
  });

  async function turnOn(): Promise<void> {
    const answer = await requestPermission().catch(() => null);
    setFailed(!answer?.granted);
    if (decoder.isError) await decoder.refetch();
  }

  function state(): DoorCamera['state'] {
    if (hasFailed || decoder.isError) return 'blocked';
    if (!isAllowed) return 'off';
    return decoder.isSuccess ? 'on' : 'starting';
  }

  return { state: state(), turnOn, reportFailure: () => setFailed(true) };
}
