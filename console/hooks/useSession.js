import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Kept for the tab only: closing it signs the operator out of this browser.
export const useSession = create(
  persist(() => ({ token: null, expired: false }), {
    name: 'operator',
    storage: createJSONStorage(() => sessionStorage),
    partialize: ({ token }) => ({ token }),
  }),
);
