import { Agent } from 'node:http';

import { type AxiosResponse, create, type Method } from 'axios';

const http = create({ httpAgent: new Agent({ keepAlive: true }), proxy: false, maxRedirects: 0, validateStatus: null });

/** Calls one server with one bearer token, or none. */
export class Caller {
  constructor(
    readonly url: string,
    readonly token?: string
  ) {}

  /** The reply, whatever its status. */
  request<Body>(method: Method, path: string, body?: unknown): Promise<AxiosResponse<Body>> {
    const headers = this.token ? { authorization: `Bearer ${this.token}` } : {};
    return http.request<Body>({ method, baseURL: this.url, url: path, data: body, headers });
  }

  /** The reply's body. Anything but success throws. */
  async call<Body>(method: Method, path: string, body?: unknown): Promise<Body> {
    const { status, data } = await this.request<Body>(method, path, body);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(data)}`);
    return data;
  }
}
