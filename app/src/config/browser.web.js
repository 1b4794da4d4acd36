/**
 * Safari on iOS erases an unused site's storage, unless the site is on the Home Screen. No other
 * browser has `standalone`.
 */
export const erasesUnusedSites = navigator.standalone === false;

/** The number of `unread` messages goes before the title, and on an installed app's icon. */
export const showTitle = (title, unread) => {
  document.title = unread ? `(${unread}) ${title}` : title;
  // Safari refuses, unless the site may send notifications.
  navigator.setAppBadge?.(unread).catch(() => {});
};
