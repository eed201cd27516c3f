import { DAY, messageOfTheDay } from '@center/core';
import type { TrainingStats } from '@center/core/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { profileService } from '@services/profile.service';
import { useLocale } from '@stores/language.store';

import { useToday } from './useToday';

const dashboardKeys = {
  stats: ['bookings', 'stats'] as const,
  messages: ['catalog', 'welcome-messages'] as const,
};

export function useTrainingStats(): UseQueryResult<TrainingStats> {
  return useQuery({
    queryKey: dashboardKeys.stats,
    queryFn: profileService.stats,
    meta: { persist: true },
  });
}

/** All the messages are stored, so the line changes at midnight and with the language, offline too. */
export function useWelcomeMessage(): string | undefined {
  const locale = useLocale();
  const today = useToday();
  const { data } = useQuery({
    queryKey: dashboardKeys.messages,
    queryFn: profileService.welcomeMessages,
    staleTime: DAY,
    meta: { persist: true },
  });
  return data && messageOfTheDay(data.items, today)?.[`text_${locale}`];
}
