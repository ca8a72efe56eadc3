export interface Answer {
  status: number;
  headers: Headers;
  // Tests assert on replies of every shape.
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

type ExtraHeaders = Record<string, string>;

/** Plain HTTP, so that tests see the API as any other program would. */
export class ApiClient {
  constructor(
    private readonly server: { url: string },
    readonly token?: string,
  ) {}

  async call(method: string, path: string, body?: unknown, extra?: ExtraHeaders): Promise<Answer> {
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...extra,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: text ? JSON.parse(text) : undefined };
  }

  get = (path: string, extra?: ExtraHeaders) => this.call('GET', path, undefined, extra);
  post = (path: string, body?: unknown, extra?: ExtraHeaders) =>
    this.call('POST', path, body, extra);
  put = (path: string, body?: unknown) => this.call('PUT', path, body);
  patch = (path: string, body: unknown, extra?: ExtraHeaders) =>
    this.call('PATCH', path, body, extra);
  delete = (path: string) => this.call('DELETE', path);
}
