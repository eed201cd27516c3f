import { addDays, daysBetween, type LocalDate, weekStart } from './time';

/** Consecutive weeks with a training day. The current week breaks nothing while it is empty. */
export function weeklyStreak(trainingDays: readonly LocalDate[], today: LocalDate): number {
  const weeks = new Set(trainingDays.filter((day) => day <= today).map(weekStart));
  const thisWeek = weekStart(today);
  let streak = weeks.has(thisWeek) ? 1 : 0;
  for (let week = addDays(thisWeek, -7); weeks.has(week); week = addDays(week, -7)) streak += 1;
  return streak;
}

export function daysTrainedThisMonth(trainingDays: readonly LocalDate[], today: LocalDate): number {
  const month = today.slice(0, 7);
  return new Set(trainingDays.filter((day) => day <= today && day.startsWith(month))).size;
}

/** `messages` are in id order. */
export function messageOfTheDay<M>(messages: readonly M[], today: LocalDate): M | undefined {
  const dayOfYear = daysBetween(`${today.slice(0, 4)}-01-01`, today) + 1;
  return messages[dayOfYear % messages.length];
}
