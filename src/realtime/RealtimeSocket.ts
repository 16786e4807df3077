import { z } from 'zod/v3';
import { createStore } from 'zustand';

import { REQUEST_TIMEOUT_MS } from '@/api/connection';
import { ApiError, NetworkError } from '@/api/errors';

import type { RealtimeEvents, RealtimeEventType } from './events';

export const PING_INTERVAL_MS = 25_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 15_000;
/** Four round trips of a slow link, which a TLS and a WebSocket handshake need. */
const MAX_ATTEMPT_WAIT_MS = 5_000;
const CLOSE_UNAUTHENTICATED = 4401;

const frameSchema = z.object({
  type: z.string(),
  requestId: z.string().optional(),
  data: z.unknown().optional(),
});
const errorSchema = z.object({ status: z.number(), code: z.string(), message: z.string() });

type Frame = z.infer<typeof frameSchema>;

/** `connecting` lasts until the first attempt has succeeded or failed. */
export type SocketStatus = 'connecting' | 'open' | 'down';

export interface SocketTarget {
  baseUrl: string;
  token: string;
  /** Called when the server closes the socket because the session has ended. */
  onSessionEnded: () => void;
}

interface PendingRequest {
  resolve: (data: unknown) => void;
  reject: (error: Error) => void;
}

/** The app's WebSocket. Between `connect` and `disconnect` it reconnects by itself. */
export class RealtimeSocket {
  readonly status = createStore<SocketStatus>(() => 'connecting');
  private readonly listeners = new Map<string, Set<(data: never) => void>>();
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly attemptListeners = new Set<() => void>();
  private target: SocketTarget | undefined;
  private webSocket: WebSocket | undefined;
  /** The handshake timeout, the next ping or the next attempt, depending on the state. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private requestCount = 0;

  connect(target: SocketTarget): void {
    this.closeWebSocket();
    this.target = target;
    this.failureCount = 0;
    this.status.setState('connecting');
    this.openWebSocket(target);
  }

  disconnect(): void {
    this.target = undefined;
    this.failureCount = 0;
    this.closeWebSocket();
  }

  /** Pings an open socket, which the OS may have dropped silently, or skips the reconnect delay. */
  checkConnection(): void {
    if (this.status.getState() === 'open') this.sendPing();
    else if (this.target && !this.webSocket) this.openWebSocket(this.target);
  }

  /** Resolves once the socket is open, or its latest attempt has failed or takes too long. */
  waitForAttempt(): Promise<void> {
    const isBackingOff = this.failureCount > 0 && !this.webSocket;
    if (this.status.getState() === 'open' || isBackingOff) return Promise.resolve();
    return new Promise((resolve) => {
      const finishWait = (): void => {
        clearTimeout(timeout);
        this.attemptListeners.delete(finishWait);
        resolve();
      };
      const timeout = setTimeout(finishWait, MAX_ATTEMPT_WAIT_MS);
      this.attemptListeners.add(finishWait);
    });
  }

  /** Returns the function that unsubscribes. */
  subscribe<Type extends RealtimeEventType>(
    type: Type,
    listener: (data: RealtimeEvents[Type]) => void,
  ): () => void {
    const listeners = this.listeners.get(type) ?? new Set();
    this.listeners.set(type, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  /** Sends a frame if the socket is open, and expects no reply. */
  sendFrame(type: string, data?: unknown): void {
    if (this.status.getState() === 'open') this.webSocket?.send(JSON.stringify({ type, data }));
  }

  /** Resolves with the data of the reply. Rejects with ApiError or NetworkError. */
  async sendRequest(type: string, data?: unknown): Promise<unknown> {
    if (this.status.getState() !== 'open') throw new NetworkError();
    const requestId = String(++this.requestCount);
    const timeout = setTimeout(() => {
      this.handleFailure();
    }, REQUEST_TIMEOUT_MS);
    try {
      return await new Promise((resolve, reject) => {
        this.pendingRequests.set(requestId, { resolve, reject });
        this.webSocket?.send(JSON.stringify({ type, requestId, data }));
      });
    } finally {
      clearTimeout(timeout);
      this.pendingRequests.delete(requestId);
    }
  }

  private openWebSocket({ baseUrl, token, onSessionEnded }: SocketTarget): void {
    // As a subprotocol, the token stays out of URLs and therefore out of proxy logs.
    const webSocket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/socket`, ['bearer', token]);
    this.webSocket = webSocket;
    this.setTimer(REQUEST_TIMEOUT_MS, () => {
      this.handleFailure();
    });
    webSocket.onmessage = (event): void => {
      this.handleFrame(frameSchema.parse(JSON.parse(String(event.data))));
    };
    webSocket.onclose = (event): void => {
      this.handleFailure();
      if (event.code === CLOSE_UNAUTHENTICATED) onSessionEnded();
    };
  }

  private closeWebSocket(): void {
    clearTimeout(this.timer);
    if (this.webSocket) {
      this.webSocket.onmessage = null;
      this.webSocket.onclose = null;
      this.webSocket.close();
      this.webSocket = undefined;
    }
    this.status.setState('down');
    for (const request of this.pendingRequests.values()) request.reject(new NetworkError());
  }

  private handleFailure(): void {
    this.closeWebSocket();
    for (const listener of this.attemptListeners) listener();
    const maxDelayMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
      MAX_RECONNECT_DELAY_MS,
    );
    // The jitter spreads the devices of a restarted server over time.
    this.setTimer(maxDelayMs * (0.5 + Math.random() / 2), () => {
      this.checkConnection();
    });
  }

  private handleFrame({ type, requestId, data }: Frame): void {
    if (requestId !== undefined) {
      const request = this.pendingRequests.get(requestId);
      if (type === 'error') request?.reject(createApiError(data));
      else request?.resolve(data);
      return;
    }
    if (type === 'ready') {
      this.failureCount = 0;
      this.status.setState('open');
      for (const listener of this.attemptListeners) listener();
      this.schedulePing();
    }
    const eventType = type === 'ready' || type === 'resync' ? 'connected' : type;
    for (const listener of this.listeners.get(eventType) ?? []) listener(data as never);
  }

  private schedulePing(): void {
    this.setTimer(PING_INTERVAL_MS, () => {
      this.sendPing();
    });
  }

  private sendPing(): void {
    this.schedulePing();
    // The request's timeout has already started the reconnect.
    this.sendRequest('ping').catch(() => undefined);
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

function createApiError(data: unknown): ApiError {
  const { status, ...body } = errorSchema.parse(data);
  return new ApiError(status, body);
}

export const realtimeSocket = new RealtimeSocket();
