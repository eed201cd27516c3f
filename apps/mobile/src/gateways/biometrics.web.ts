import type { Biometrics } from './biometrics';

export const biometrics: Biometrics = {
  support: async () => 'unsupported',
  ask: async () => 'unavailable',
};
