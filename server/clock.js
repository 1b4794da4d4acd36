export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;

/** Times are stored and sent as ISO 8601 UTC text, which also sorts in time order. */
export const fromNow = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();
export const now = () => fromNow(0);
export const today = () => now().slice(0, 10);
