import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Call before the first render, which would otherwise take the splash screen away. */
export const keepSplash = () => preventAutoHideAsync().catch(() => {});
export const hideSplash = hide;
