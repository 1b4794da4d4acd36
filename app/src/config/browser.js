// A phone app has no tab, and keeps what it stores.
export const erasesUnusedSites = false;
export const showTitle = () => {};
