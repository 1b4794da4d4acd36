/** Safari on iOS does so, unless the site is on the Home Screen. No other browser has `standalone`. */
export const erasesUnusedSites = navigator.standalone === false;

export const showTitle = (title) => {
  document.title = title;
};
