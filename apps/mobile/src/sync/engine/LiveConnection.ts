import type { ApiErrorCode } from "@/api/ApiError";
import type { AuthenticateFrame, ServerFrame } from "@/api/generated";
import { zServerFrame } from "@/api/generated/zod.gen";
import type { Network, Socket } from "@/services/Network";

import { RetryTimer } from "./RetryTimer";

export const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  network: Network;
  onFrame: (frame: ServerFrame) => void;
  onUnauthorized: (code: ApiErrorCode) => void;
}

/** The WebSocket on which the server announces changes. It reconnects until it is closed. */
export class LiveConnection {
  private socket: Socket | undefined;
  private readonly retryTimer = new RetryTimer(() => this.connect());

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Replaces the current socket, which a network change or a suspension can break silently. */
  connect(): void {
    const { apiUrl, network, token } = this.options;
    const authenticateFrame: AuthenticateFrame = { type: "authenticate", token };

    this.close();
    this.socket = network.openSocket(`${apiUrl.replace(/^http/, "ws")}/ws`, {
      onOpen: () => this.socket?.send(JSON.stringify(authenticateFrame)),
      onMessage: (text) => this.handleMessage(text),
      onClose: ({ code, reason }) => this.handleClose(code, reason),
    });
  }

  close(): void {
    this.retryTimer.cancel();
    this.socket?.close();
    this.socket = undefined;
  }

  private handleMessage(text: string): void {
    this.retryTimer.resetBackoff();
    // A newer server may send frame types that this version does not know.
    const { data: frame } = zServerFrame.safeParse(JSON.parse(text));
    if (frame) {
      this.options.onFrame(frame);
    }
  }

  private handleClose(code: number, reason: string): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.options.onUnauthorized(reason === "account_deleted" ? reason : "unauthorized");
    } else {
      this.retryTimer.schedule();
    }
  }
}
