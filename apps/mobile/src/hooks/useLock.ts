import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useWording } from '@contexts/Wording';
import { biometrics, type BiometricSupport, type BiometricVerdict } from '@gateways/biometrics';
import { saveAccount } from '@services/session.service';
import { useSessionStore } from '@stores/session.store';

import { useUpdateMe } from './useMe';

const UNLOCK_TRIES = 3;

function usePrompt(): () => Promise<BiometricVerdict> {
  const { t } = useWording();
  return () => biometrics.ask(t('lock.prompt'), t('common.cancel'));
}

interface Unlock {
  ask: () => void;
  isAsking: boolean;
  hasFailed: boolean;
  triesLeft: number;
}

/** Asks for a fingerprint or face at once, and again on request while tries are left. */
export function useUnlock(): Unlock {
  const [triesLeft, setTriesLeft] = useState(UNLOCK_TRIES);
  const { mutate, isPending } = useMutation({
    mutationFn: usePrompt(),
    onSuccess: (verdict) => {
      if (verdict === 'granted') useSessionStore.setState({ locked: false });
      if (verdict === 'failed') setTriesLeft((tries) => tries - 1);
      if (verdict === 'unavailable') setTriesLeft(0);
    },
  });
  useEffect(() => mutate(), [mutate]);
  return {
    ask: () => mutate(),
    isAsking: isPending,
    hasFailed: triesLeft < UNLOCK_TRIES,
    triesLeft,
  };
}

interface LockSetting {
  support: BiometricSupport | undefined;
  isEnabled: boolean;
  /** The last attempt to turn the lock on was not confirmed. */
  wasRefused: boolean;
  change: (isEnabled: boolean) => void;
}

export function useLockSetting(): LockSetting {
  const isEnabled = useSessionStore((session) => session.lockEnabled);
  const prompt = usePrompt();
  const profile = useUpdateMe();
  // Asked again on coming back from the phone's settings.
  const support = useQuery({ queryKey: ['biometrics'], queryFn: biometrics.support, staleTime: 0 });

  const { mutate, data: wasSaved } = useMutation({
    mutationFn: async (lockEnabled: boolean) => {
      // A lock that its owner cannot open would cost them the door in a basement.
      if (lockEnabled && (await prompt()) !== 'granted') return false;
      await saveAccount({ lockEnabled });
      // The lock is this phone's; the profile only records the choice, and may miss it offline.
      profile.mutate({ biometric_enabled: lockEnabled });
      return true;
    },
  });

  return {
    support: support.isError ? 'unsupported' : support.data,
    isEnabled,
    wasRefused: wasSaved === false,
    change: mutate,
  };
}
