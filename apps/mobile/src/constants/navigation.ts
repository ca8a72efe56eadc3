import { layout } from './theme';

/** Screens draw their own floating chrome. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: layout.screen } as const;
