interface SentFrame {
  type: string;
  requestId?: string;
  data?: unknown;
}

/** Stands for the global WebSocket, which Jest lacks. It stays connecting until a test drives it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  readonly sentFrames: SentFrame[] = [];
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }

  send(frame: string): void {
    this.sentFrames.push(JSON.parse(frame) as SentFrame);
  }

  close(code = 1006): void {
    this.onclose?.({ code });
  }

  /** Delivers a frame from the server. `ready` opens the socket. */
  receiveFrame(type: string, data?: unknown, requestId?: string): void {
    this.onmessage?.({ data: JSON.stringify({ type, data, requestId }) });
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

export function getLatestWebSocket(): FakeWebSocket {
  const webSocket = FakeWebSocket.instances.at(-1);
  if (!webSocket) throw new Error('no WebSocket has been created');
  return webSocket;
}
