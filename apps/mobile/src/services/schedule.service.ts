import type { LocalDate } from '@center/core';
import type { ClassDetail, Discipline, ScheduleWeek } from '@center/core/contracts';

import { callApi } from './api';

export const scheduleService = {
  disciplines: async (): Promise<Discipline[]> => (await callApi('GET /disciplines')).items,
  week: (week: LocalDate): Promise<ScheduleWeek> => callApi('GET /schedule', { query: { week } }),
  detail: (id: string): Promise<ClassDetail> => callApi('GET /sessions/:id', { params: { id } }),
};
