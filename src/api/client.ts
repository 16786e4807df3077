import { onlineManager } from '@tanstack/react-query';
import { create as createAxios, type AxiosResponse } from 'axios';

import {
  CLIENT_ID,
  getAuthorizationHeaders,
  useApiConnection,
  type ApiConnection,
} from './connection';
import { ApiError, createResponseError, NetworkError } from './errors';
import { recordETag } from './etags';
import { ProgressTimeout } from './ProgressTimeout';
import { findRequestBundler } from './RequestBundler';
import type { ApiInput, ApiOperation, ApiOutput, ApiPath, HttpMethod } from './types';
import { reportUnconfirmedWrite } from './unconfirmedWrites';

interface TransportOptions {
  signal?: AbortSignal;
  /** Receives the sent fraction of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

interface UntypedInput extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type InputArguments<Input> = object extends Input
  ? [input?: Input & TransportOptions]
  : [input: Input & TransportOptions];

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  pathTemplate: Path,
  ...input: InputArguments<ApiInput<ApiOperation<Method, Path>>>
) => Promise<ApiOutput<ApiOperation<Method, Path>>>;

/** The HTTP API, typed by the contract. Every method rejects with ApiError or NetworkError. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> };

export const httpTransport = createAxios({
  validateStatus: () => true,
  paramsSerializer: { indexes: null },
  headers: { Accept: 'application/json' },
});

const networkErrorListeners = new Set<() => void>();

/** Calls `listener` when a request of any client gets no response from the server. */
export function subscribeToNetworkErrors(listener: () => void): () => void {
  networkErrorListeners.add(listener);
  return () => networkErrorListeners.delete(listener);
}

/**
 * With `createUnconfirmedError`, a signed-in write that was sent online and got no response rejects
 * with its result. A request with a `signal` is a query's read, whatever its method.
 */
export function createApiClient(
  getConnection: () => ApiConnection,
  createUnconfirmedError?: () => Error,
): ApiClient {
  function bindMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
    async function send(pathTemplate: string, input: UntypedInput = {}): Promise<unknown> {
      const connection = getConnection();
      const isWrite = method !== 'get' && !input.signal;
      const mayTakeEffect = isWrite && connection.token !== null && onlineManager.isOnline();
      try {
        return await sendRequest(connection, method, pathTemplate, input);
      } catch (error) {
        if (!(error instanceof NetworkError) || input.signal?.aborted) throw error;
        for (const listener of networkErrorListeners) listener();
        throw mayTakeEffect && createUnconfirmedError ? createUnconfirmedError() : error;
      }
    }
    return send as ApiMethod<Method>;
  }
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}

/** The client of the current session. A write without a response rejects with UnknownOutcomeError. */
export const apiClient = createApiClient(useApiConnection.getState, reportUnconfirmedWrite);

async function sendRequest(
  connection: ApiConnection,
  method: HttpMethod,
  pathTemplate: string,
  input: UntypedInput,
): Promise<unknown> {
  const target = { url: fillPathTemplate(pathTemplate, input.path ?? {}), params: input.query };
  const url = httpTransport.getUri(target);
  const bundler = method === 'get' ? findRequestBundler(input.signal) : undefined;
  const bundledResponse = bundler && (await bundler.findResponse(url));
  if (bundledResponse) {
    recordETag(input.signal, url, bundledResponse.etag);
    return bundledResponse.body;
  }
  const timeout = new ProgressTimeout(input.signal);
  const response = await httpTransport
    .request<unknown>({
      ...target,
      method,
      baseURL: connection.baseUrl,
      data: input.body,
      headers: {
        ...getAuthorizationHeaders(connection.token),
        ...(method !== 'get' && { 'X-Client-Id': CLIENT_ID }),
      },
      signal: timeout.signal,
      onUploadProgress: (event): void => {
        timeout.recordUpload(event.loaded);
        input.onUploadProgress?.(event.progress ?? 0);
      },
      onDownloadProgress: (): void => {
        timeout.recordDownload();
      },
    })
    .catch(() => {
      throw new NetworkError({ isTimeout: timeout.hasExpired });
    })
    .finally(() => {
      timeout.stop();
    });
  recordETag(input.signal, url, method === 'get' ? response.headers.etag : undefined);
  if (response.status < 300) return readSuccessBody(response);

  const error = createResponseError(response.status, response.data);
  if (error instanceof ApiError && error.status === 401) connection.onUnauthorized(error);
  throw error;
}

function fillPathTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function readSuccessBody(response: AxiosResponse<unknown>): unknown {
  if (response.status === 204) return undefined;
  // A captive portal answers 200 with its own page, which must not count as an acknowledgement.
  if (typeof response.data !== 'object' || response.data === null) throw new NetworkError();
  return response.data;
}
