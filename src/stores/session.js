import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useSession = create(
  persist(
    () => ({ token: null, user: null, signInPrompt: null, signOuts: 0 }),
    {
      name: 'session',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ token, user }) => ({ token, user }),
      skipHydration: true,
    },
  ),
);

export const useUser = () => useSession(session => session.user);

// Opens sign-in over the current screen, and tells whether the person signed in.
// Everyone who asks meanwhile waits for the same answer.
export const askToSignIn = () =>
  new Promise(resolve =>
    useSession.setState(({ signInPrompt }) => ({
      signInPrompt: [...(signInPrompt ?? []), resolve],
    })),
  );

export const answerSignInPrompt = signedIn => {
  const { signInPrompt } = useSession.getState();
  useSession.setState({ signInPrompt: null });
  signInPrompt?.forEach(resolve => resolve(signedIn));
};

export const ensureSignedIn = async () =>
  Boolean(useSession.getState().token) || askToSignIn();
