import * as z from 'zod';

export const ALIGHT_STOPS_BEFORE_OPTIONS = [0, 1, 2, 3] as const;
export const REFRESH_SECONDS_OPTIONS = [15, 20, 30] as const;

export const settingsSchema = z.object({
  notificationsOn: z.boolean(),
  alightStopsBefore: z.literal(ALIGHT_STOPS_BEFORE_OPTIONS),
  transferPromptOn: z.boolean(),
  refreshSeconds: z.literal(REFRESH_SECONDS_OPTIONS),
  showScheduled: z.boolean(),
  alertsFilterFavorites: z.boolean(),
  stepFreeOn: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  notificationsOn: true,
  alightStopsBefore: 1,
  transferPromptOn: true,
  refreshSeconds: 20,
  showScheduled: true,
  alertsFilterFavorites: true,
  stepFreeOn: false,
};
