import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { resetNavigation } from '@routes/navigation';
import { authService } from '@services/auth.service';

/** Signing out `here` works offline. `everywhere` needs the server, and changes the door secret. */
export function useLeave(): UseMutationResult<void, Error, 'here' | 'everywhere'> {
  return useMutation({
    mutationFn: (where) => (where === 'here' ? authService.leave() : authService.leaveEverywhere()),
    onSuccess: resetNavigation,
  });
}
