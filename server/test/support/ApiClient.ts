import {
  encodeChange,
  pullResponseSchema,
  type Change,
  type PullResponse,
} from '@lidwell/core';

/** Calls the routes over HTTP, as the holder of `token` if there is one. */
export class ApiClient {
  readonly baseUrl: string;
  readonly token: string | undefined;

  constructor(baseUrl: string, token?: string) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  /** A string `body` is sent verbatim, and any other as JSON. */
  async sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text === '' ? undefined : JSON.parse(text),
    };
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async fetchJson(method: string, path: string, body?: unknown) {
    const response = await this.sendRequest(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} answered ${response.status}: ${response.body.error.message}`,
      );
    }
    return response.body;
  }

  pushChanges(changes: Change[]) {
    return this.fetchJson('POST', '/sync/push', {
      changes: changes.map(encodeChange),
    });
  }

  async pullPage(
    query: {since?: string; patientId?: string} = {},
  ): Promise<PullResponse> {
    return pullResponseSchema.parse(
      await this.fetchJson('GET', `/sync/pull?${new URLSearchParams(query)}`),
    );
  }

  async pullAllPages(query: {since?: string; patientId?: string} = {}) {
    let page = await this.pullPage(query);
    const changes = [...page.changes];
    while (page.more) {
      page = await this.pullPage({...query, since: page.cursor});
      changes.push(...page.changes);
    }
    return {...page, changes};
  }
}
