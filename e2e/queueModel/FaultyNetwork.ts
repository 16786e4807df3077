import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { httpTransport } from '@/api/client';

/** The device that starts with this id uses the user's second session. */
export const SECOND_DEVICE_ID = 'second';

const FAULTS = ['droppedRequest', 'droppedResponse', 'status500', 'status401'] as const;

/** Carries the app's requests to the real server, and fails a share of them. */
export class FaultyNetwork {
  /** The probability of each kind of fault, per request. */
  faultProbability = 0;
  readonly faultCounts = { droppedRequest: 0, droppedResponse: 0, status500: 0, status401: 0 };
  /** The path and query of every request. */
  readonly urls: string[] = [];
  private readonly activeRequests = new Set<Promise<unknown>>();

  constructor(private readonly getRandom: () => number) {
    httpTransport.defaults.adapter = (config): Promise<AxiosResponse> => {
      const response = this.handleRequest(config);
      this.activeRequests.add(response);
      return response.finally(() => this.activeRequests.delete(response));
    };
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.activeRequests);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    this.urls.push(httpTransport.getUri({ ...config, baseURL: '' }));
    const fault = FAULTS[Math.floor(this.getRandom() / this.faultProbability)];
    if (fault) this.faultCounts[fault] += 1;
    if (fault === 'droppedRequest') throw new Error('injected fault: request dropped');
    if (fault === 'status500' || fault === 'status401') {
      const data = { code: 'injected', message: fault };
      return {
        status: fault === 'status500' ? 500 : 401,
        statusText: '',
        headers: {},
        data,
        config,
      };
    }
    const response = await forwardRequest(config);
    if (fault === 'droppedResponse') throw new Error('injected fault: response dropped');
    return response;
  }
}

async function forwardRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const url = httpTransport.getUri({ ...config, baseURL: process.env.QUEUE_MODEL_URL });
  const body = Buffer.from(config.data ?? '');
  const isSecondDevice = config.headers.Authorization === `Bearer token-${SECOND_DEVICE_ID}`;
  const token = isSecondDevice
    ? process.env.QUEUE_MODEL_SECOND_TOKEN
    : process.env.QUEUE_MODEL_TOKEN;
  const request = createRequest(url, {
    method: config.method?.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Content-Length': body.length,
    },
  });
  const [response] = (await once(request.end(body), 'response')) as [IncomingMessage];
  const data = await readText(response);
  const headers = { etag: response.headers.etag };
  return { status: response.statusCode ?? 0, statusText: '', headers, data, config };
}
