import { create } from 'zustand';

/** The last short notice. `ToastHost` shows it, and on the web arrives after the first screen. */
export const useToast = create(() => ({ text: null }));

export const showToast = (text) => useToast.setState({ text });
