import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionStore } from '@/contexts/SessionContext';

interface GoogleSignInState {
  signIn: () => void;
  isPending: boolean;
  errorMessage?: string;
}

export function useGoogleSignIn(): GoogleSignInState {
  const { googleSignIn } = useServices();
  const store = useSessionStore();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) await store.signInWithGoogle(idToken);
    },
  });
  return {
    signIn: () => mutate(),
    isPending,
    errorMessage: error ? describeError(error) : undefined,
  };
}

function describeError(error: Error): string {
  return error instanceof ApiError
    ? error.title
    : "Google sign-in didn't finish. Please try again.";
}
