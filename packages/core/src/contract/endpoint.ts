import type { z } from 'zod';

/** Who may call: anyone, a verified address with or without a profile, a user, or a moderator. */
export type Access = 'public' | 'verified' | 'user' | 'moderator';

/** One call of the API. The server's routes, the app's client and /openapi.json all read these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** "user" unless given. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** With none, the call answers 204. */
  reply?: z.ZodType;
  status?: 201;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What a handler gets, once checked and tidied. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: infer R } ? z.output<R> : void;
