import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// In sessionStorage, so that closing the tab signs out of a shared computer.
export const useSession = create(
  persist(() => ({ token: null, expired: false }), {
    name: 'office-session',
    storage: createJSONStorage(() => sessionStorage),
    partialize: ({ token }) => ({ token }),
  }),
);

export const startSession = ({ access_token }) =>
  useSession.setState({ token: access_token, expired: false });
export const endSession = () => useSession.setState({ token: null, expired: false });
export const expireSession = () => useSession.setState({ token: null, expired: true });
