export const STORAGE_ERROR_MESSAGE = "Couldn't save. Try again.";
export const SHARE_ERROR_MESSAGE = "Couldn't open the share sheet. Try again.";
export const NO_MATCHES_MESSAGE = 'No matches.';

/** Indexed by `Weekday`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;
