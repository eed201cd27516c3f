import * as LocalAuthentication from 'expo-local-authentication';

export type BiometricSupport = 'ready' | 'notEnrolled' | 'unsupported';

/** `interrupted` was not the member's doing; after `unavailable`, asking again is pointless. */
export type BiometricVerdict = 'granted' | 'failed' | 'interrupted' | 'unavailable';

export interface Biometrics {
  support(): Promise<BiometricSupport>;
  ask(promptMessage: string, cancelLabel: string): Promise<BiometricVerdict>;
}

// Single mismatches never reach JavaScript, so a prompt that is given up on counts as failed.
const VERDICTS: Partial<Record<LocalAuthentication.LocalAuthenticationError, BiometricVerdict>> = {
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
  lockout: 'unavailable',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const biometrics: Biometrics = {
  async support() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'unsupported';
    return (await LocalAuthentication.isEnrolledAsync()) ? 'ready' : 'notEnrolled';
  },

  ask: (promptMessage, cancelLabel) =>
    LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    }).then(
      (result) => (result.success ? 'granted' : (VERDICTS[result.error] ?? 'failed')),
      () => 'failed',
    ),
};
