export const STORAGE_ERROR_MESSAGE = "Couldn't save. Try again.";
export const SHARE_ERROR_MESSAGE = "Couldn't open the share sheet. Try again.";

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

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;
