// npm runs this after it installs, and before it packs.
import { whenLockChanged } from './run.js';

// Notes the install, so that the other scripts do not repeat it.
whenLockChanged(() => {});
await import('./build.js');
