import { createUser, getMe, requestCode, verifyCode, type RequestOf, type User } from '@crowd/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { startSession } from '@/stores/session';
import { forgetSignUp, useSignUp } from '@/stores/sign-up';

function enter(token: string, user: User): void {
  startSession(token, user);
  forgetSignUp();
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (email) => request(requestCode, { body: { email } }),
    onSuccess: (_, email) => useSignUp.setState({ email, token: undefined }),
  });
}

type Credentials = RequestOf<typeof verifyCode>['body'];

/** Signs in, or gives false for a new address, which needs a profile first. */
export function useVerifyCode(): UseMutationResult<boolean, Error, Credentials> {
  return useMutation({
    mutationFn: async (body) => {
      const { token, user } = await request(verifyCode, { body });
      if (user) enter(token, user);
      else useSignUp.setState({ token });
      return user !== null;
    },
  });
}

type NewAccount = RequestOf<typeof createUser> & { token: string };

export function useCreateAccount(): UseMutationResult<void, Error, NewAccount> {
  return useMutation({
    mutationFn: async ({ token, body }) => {
      const { user } = await request(createUser, { token, body }).catch((error: unknown) => {
        // An earlier try got through, and only its reply was lost.
        if (isRefusal(error, 'already_registered')) return request(getMe, { token });
        throw error;
      });
      enter(token, user);
    },
  });
}
