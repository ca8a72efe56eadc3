import type { City } from '@crowd/core';
import { create } from 'zustand';

/** The answers so far. They stay in memory, so someone who gives up leaves nothing behind. */
interface SignUp {
  birthDate?: string;
  city?: City;
  email?: string;
  /** For a verified address that has no account yet. */
  token?: string;
  displayName?: string;
  handle?: string;
}

export const useSignUp = create<SignUp>(() => ({}));

export function forgetSignUp(): void {
  useSignUp.setState({}, true);
}
