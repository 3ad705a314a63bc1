import type { AxiosAdapter } from "axios";

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (event: { code: number; reason: string }) => void;
}

export interface Socket {
  send: (text: string) => void;
  /** Closes the socket without calling any further handler. */
  close: () => void;
}

export interface TextStream {
  /** Resolves to the next part of the body, or to null at its end. */
  readChunk: () => Promise<string | null>;
}

/** The transports that reach the API. */
export interface Network {
  httpAdapter: AxiosAdapter;
  /** Resolves once the headers arrive, with a `TextStream` as the response's data. */
  streamAdapter: AxiosAdapter;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
  /** Reports whether the device has a connection: once after subscribing, then on each change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
