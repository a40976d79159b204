/** Two taps within this interval are one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
