// The code is after the #, which a browser sends to no server, and the navigator never sees.

/** Calls `onLink` with the page's address, now and whenever another link is opened in this tab. */
export const watchAddress = (onLink) => {
  onLink(location.href);
  addEventListener('hashchange', ({ newURL }) => onLink(newURL));
};

export const forgetLink = () => history.replaceState(history.state, '', location.pathname);
