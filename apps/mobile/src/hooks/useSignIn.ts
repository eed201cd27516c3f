import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '@services/apiError';
import { authService, type SignInProof } from '@services/auth.service';
import { useLocale } from '@stores/language.store';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const locale = useLocale();
  return useMutation({ mutationFn: (email) => authService.requestCode(email, locale) });
}

export function useSignIn(): UseMutationResult<void, Error, SignInProof> {
  return useMutation({ mutationFn: authService.enter });
}

/** Whether the server turned down what was typed, as opposed to failing or not answering. */
export function isBadInput(error: unknown): boolean {
  return error instanceof ApiError && /^invalid_/.test(error.code);
}
