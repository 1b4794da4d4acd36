// The code is after the #, which a browser sends to no server and puts in no referrer.
export const codeInLink = () => location.hash.slice(1);
export const forgetLink = () => history.replaceState(history.state, '', location.pathname);
