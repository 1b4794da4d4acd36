import * as firstRelease from './001-first-release.js';

/** In order. Add to the end, and never edit one that has been released. */
export const MIGRATIONS = [{ name: '001-first-release.js', ...firstRelease }];
