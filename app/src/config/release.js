// A phone's store installs releases, and they come whole.
export const watchReleases = () => () => {};
export const restart = () => {};

export const useStartsOffline = () => true;
