/** Text lengths count Unicode code points. */
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_CLIENT_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;

export const MAX_AMOUNT_MINOR = 999_999_999;

export const DEFAULT_PAYMENT_TERM_DAYS = 30;
export const MAX_PAYMENT_TERM_DAYS = 365;

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export const SEARCH_DEBOUNCE_MS = 150;
export const TOAST_TIMEOUT_MS = 5000;
export const RESTORE_UNDO_TIMEOUT_MS = 10_000;
