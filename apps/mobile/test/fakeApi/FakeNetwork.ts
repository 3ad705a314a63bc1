import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { AuthenticateFrame, ServerFrame } from "@/api/generated";
import { createEmitter } from "@/lib/createEmitter";
import type { Network, Socket, SocketHandlers, TextStream } from "@/services/Network";
import { UNAUTHORIZED_CLOSE_CODE } from "@/sync/engine/LiveConnection";

import { ConnectionLostError, type FakeServer, type HttpError } from "./FakeServer";

const ABNORMAL_CLOSE_CODE = 1006;

/** One device's connection to a `FakeServer`. */
export class FakeNetwork implements Network {
  isOnline = true;
  private readonly connectivityChanges = createEmitter<boolean>();
  private readonly socketDisconnections = createEmitter<void>();

  constructor(private readonly server: FakeServer) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.disconnectSockets();
    }
    this.connectivityChanges.emit(isOnline);
  }

  disconnectSockets(): void {
    this.socketDisconnections.emit();
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.connectivityChanges.subscribe(listener);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => (await this.sendRequest(config)).response;

  /** Encodes the iterator that a route returns as server-sent events. */
  readonly streamAdapter: AxiosAdapter = async (config) => {
    const { response, body } = await this.sendRequest(config);
    const events = body as AsyncIterator<unknown>;
    const aborted = new Promise<IteratorResult<unknown>>((resolve) =>
      config.signal?.addEventListener?.("abort", () => resolve({ done: true, value: undefined })),
    );
    const stream: TextStream = {
      readChunk: async () => {
        const { done, value } = await Promise.race([aborted, events.next()]);
        return done ? null : `data: ${JSON.stringify(value)}\n\n`;
      },
    };
    return { ...response, data: stream };
  };

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (!this.isOnline) {
      throw networkError;
    }

    const { status, body, headers } = await this.server
      .handleRequest(
        config.method!.toUpperCase(),
        new URL(config.url!, config.baseURL || undefined),
        {
          body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
          token: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
        },
      )
      .catch((error) =>
        Promise.reject(error instanceof ConnectionLostError ? networkError : error),
      );

    const response = { status, statusText: "", headers, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return { response, body };
  }

  openSocket(_url: string, { onOpen, onMessage, onClose }: SocketHandlers): Socket {
    const subscriptions = [this.socketDisconnections.subscribe(() => closeFromServer())];
    const close = () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    const sendFrame = (frame: ServerFrame) => onMessage(JSON.stringify(frame));

    const closeFromServer = (code = ABNORMAL_CLOSE_CODE, reason = "") => {
      close();
      onClose({ code, reason });
    };
    const authenticateSocket = ({ token }: AuthenticateFrame) => {
      try {
        subscriptions.push(this.server.authenticateToken(token).frames.subscribe(sendFrame));
        sendFrame({ type: "ready" });
      } catch (error) {
        closeFromServer(UNAUTHORIZED_CLOSE_CODE, (error as HttpError).body.code);
      }
    };

    void Promise.resolve().then(() => {
      const isClosed = subscriptions.length === 0;
      return !isClosed && (this.isOnline ? onOpen() : closeFromServer());
    });
    return { send: (text) => authenticateSocket(JSON.parse(text)), close };
  }
}
