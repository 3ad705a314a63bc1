import { type AxiosAdapter, AxiosError } from "axios";

import type { AuthenticateFrame, ServerFrame } from "@/api/generated";
import { createEmitter } from "@/lib/createEmitter";
import type { Network, Socket, SocketHandlers } from "@/services/Network";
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

  readonly httpAdapter: AxiosAdapter = async (config) => {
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
    return response;
  };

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
