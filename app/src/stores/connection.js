import { create } from 'zustand';

/** Online means that the club's server answers. Until a call fails, it is taken to. */
export const useOnline = create(() => true);

export const setOnline = (online) => useOnline.setState(online, true);
