export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Above the hour by which a clock that missed a daylight saving change is wrong. */
export const GROSS_CLOCK_ERROR_MS = 2 * HOUR_MS;
