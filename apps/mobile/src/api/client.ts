import {
  refusalSchema,
  SECOND,
  SERVER_TIME_HEADER,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@crowd/core';
import { onlineManager } from '@tanstack/react-query';
import { create, isCancel, type AxiosResponse } from 'axios';
import { SERVER_URL } from '@/constants/settings';
import { noteServerTime } from '@/stores/clock';
import { expireSession, useSession } from '@/stores/session';
import { Refusal, Unreachable } from './errors';

/** Long enough for a city's list on a weak mobile signal. */
const REPLY_DEADLINE = 15 * SECOND;

const http = create({ baseURL: SERVER_URL, timeout: REPLY_DEADLINE, validateStatus: null });

interface CallOptions {
  signal?: AbortSignal;
  /** In place of the session's, for an address that is verified but has no account yet. */
  token?: string;
  /** Sent as If-None-Match. */
  etag?: string;
}

type Input<E extends Endpoint> =
  object extends RequestOf<E>
    ? [input?: RequestOf<E> & CallOptions]
    : [input: RequestOf<E> & CallOptions];

interface LooseInput extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  headers?: object;
  body?: unknown;
}

function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** Like `request`, but gives the whole reply, for its status (304) and headers. */
export async function exchange<E extends Endpoint>(
  endpoint: E,
  ...[input]: Input<E>
): Promise<AxiosResponse<ReplyOf<E>>> {
  const { params, query, headers, body, signal, etag, ...options } = (input ?? {}) as LooseInput;
  const token =
    endpoint.access === 'public' ? null : (options.token ?? useSession.getState().token);

  const reply = await http
    .request({
      method: endpoint.method,
      url: fillPath(endpoint.path, params),
      params: query,
      data: body,
      signal,
      headers: {
        ...headers,
        Authorization: token ? `Bearer ${token}` : false,
        'If-None-Match': etag ?? false,
        'Content-Type': body === undefined ? false : 'application/json',
      },
    })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return null;
    });

  // A reply without our header came from something in between: a proxy, or a café's Wi-Fi page.
  const serverTime: unknown = reply?.headers[SERVER_TIME_HEADER];
  if (!reply || typeof serverTime !== 'string') {
    onlineManager.setOnline(false);
    throw new Unreachable();
  }
  noteServerTime(Date.parse(serverTime));
  onlineManager.setOnline(true);
  if (reply.status < 400) return reply;

  if (reply.status === 401 && token) expireSession(token);
  throw new Refusal(
    refusalSchema.safeParse(reply.data).data ?? {
      code: 'internal',
      message: 'Something went wrong on the server.',
    },
  );
}

/** Calls an endpoint of the contract. Throws `Refusal` or `Unreachable`. */
export async function request<E extends Endpoint>(
  endpoint: E,
  ...input: Input<E>
): Promise<ReplyOf<E>> {
  return (await exchange(endpoint, ...input)).data;
}
