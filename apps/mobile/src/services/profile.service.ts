import type { EndpointOutput, Profile, TrainingStats } from '@center/core/contracts';

import { callApi } from './api';

type WelcomeMessages = EndpointOutput<'GET /welcome-messages'>;

export const profileService = {
  stats: (): Promise<TrainingStats> => callApi('GET /me/stats'),
  welcomeMessages: (): Promise<WelcomeMessages> => callApi('GET /welcome-messages'),
  setDeletionRequest: (isRequested: boolean): Promise<Profile> =>
    callApi(isRequested ? 'POST /me/deletion-request' : 'DELETE /me/deletion-request'),
};
