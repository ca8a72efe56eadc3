import { useState } from 'react';
import { useSignUp } from '@/stores/sign-up';

/**
 * For sending a step that was opened by a link or a reload back to its beginning. Later changes
 * are ignored, or forgetting the answers would make every step in the stack redirect at once.
 */
export function useAnswersAtMount(): ReturnType<typeof useSignUp.getState> {
  const answers = useSignUp();
  return useState(answers)[0];
}
