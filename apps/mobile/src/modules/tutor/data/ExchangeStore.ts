import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiError, toApiError } from "@/api/ApiError";
import type { ReplyEvent } from "@/api/generated";
import { zErrorResponse } from "@/api/generated/zod.gen";
import { createId } from "@/lib/createId";
import type { Services } from "@/services/Services";
import type { Session } from "@/session/createSession";

import type { ChatSettings } from "../model/chatSettings";
import type { Draft } from "../model/draft";
import type { Exchange } from "../model/exchanges";
import { flushContext } from "./flushContext";
import { getMessagesKey, refetchConversationList } from "./queryCache";
import { streamReply } from "./streamReply";

const UNSENT_EXCHANGES_KEY = "tutor/unsent-exchanges";

export interface ExchangeState {
  /** The exchanges that this device has started, in all conversations. */
  exchanges: readonly Exchange[];
  limitResetsAtMs: number;
}

/** Runs the reply streams of one session. It outlives screens, so leaving a chat stops nothing. */
export class ExchangeStore {
  readonly state: StoreApi<ExchangeState>;
  private readonly abortControllers = new Map<string, AbortController>();

  constructor(
    private readonly session: Session,
    private readonly services: Pick<Services, "network" | "files">,
  ) {
    const exchanges = session.storage.read<Exchange[]>(UNSENT_EXCHANGES_KEY) ?? [];
    this.state = createStore<ExchangeState>(() => ({ exchanges, limitResetsAtMs: 0 }));
  }

  sendMessage(
    message: Draft & Pick<Exchange, "conversationId" | "position">,
    settings: ChatSettings,
  ): void {
    const exchange: Exchange = {
      ...message,
      messageId: createId(),
      text: message.text.trim(),
      hasPhoto: message.photoUri !== null,
      isStored: false,
      status: "streaming",
      replyText: "",
    };
    void this.requestReply(exchange, settings);
  }

  /** Starts or retries `exchange`. The server recognises a retry by its message id. */
  async requestReply(exchange: Exchange, settings: ChatSettings): Promise<void> {
    const { messageId } = exchange;
    const controller = new AbortController();
    this.abortControllers.get(messageId)?.abort();
    this.abortControllers.set(messageId, controller);
    this.setExchanges([
      ...this.getExchanges().filter((other) => other.messageId !== messageId),
      { ...exchange, status: "streaming", replyText: "", errorCode: undefined },
    ]);
    this.persistUnsentExchanges();

    try {
      await this.openStream(exchange, settings, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) {
        this.handleError(exchange, toApiError(error));
      }
    }
  }

  /** Disconnects, which makes the server keep the part of the reply that it has sent. */
  stopReply(messageId: string): void {
    this.abortControllers.get(messageId)?.abort();
    this.updateExchange(messageId, () => ({ status: "stopped" }));
  }

  stopAllReplies(): void {
    this.abortControllers.forEach((controller) => controller.abort());
  }

  removeExchanges(shouldRemove: (exchange: Exchange) => boolean): void {
    for (const { messageId } of this.getExchanges().filter(shouldRemove)) {
      this.abortControllers.get(messageId)?.abort();
    }
    this.setExchanges(this.getExchanges().filter((exchange) => !shouldRemove(exchange)));
    this.persistUnsentExchanges();
  }

  private async openStream(
    { messageId, conversationId, text, photoUri, isStored }: Exchange,
    settings: ChatSettings,
    signal: AbortSignal,
  ): Promise<void> {
    const photo = photoUri && !isStored ? await this.services.files.readBase64(photoUri) : null;
    await flushContext(this.session.syncEngine, settings);
    if (signal.aborted) {
      return;
    }
    await streamReply({
      client: this.session.client,
      adapter: this.services.network.streamAdapter,
      conversationId,
      body: { id: messageId, text, photo, ...settings },
      signal,
      onEvent: (event) => this.handleEvent(messageId, event),
    });
  }

  private handleEvent(messageId: string, event: ReplyEvent): void {
    this.updateExchange(messageId, (exchange) => getEventChanges(exchange, event));
    if (event.type === "accepted") {
      this.persistUnsentExchanges();
      refetchConversationList(this.session.queryClient);
    }
  }

  private handleError({ messageId, conversationId }: Exchange, error: ApiError): void {
    this.updateExchange(messageId, () => ({ status: "failed", errorCode: error.code }));
    const resetsAt = zErrorResponse.safeParse(error.body).data?.resetsAt;
    if (resetsAt) {
      this.state.setState({ limitResetsAtMs: Date.parse(resetsAt) });
    }
    // The server may have stored the whole reply, or the conversation may be gone.
    void this.session.queryClient.invalidateQueries({ queryKey: getMessagesKey(conversationId) });
  }

  private updateExchange(
    messageId: string,
    getChanges: (exchange: Exchange) => Partial<Exchange>,
  ): void {
    this.setExchanges(
      this.getExchanges().map((exchange) =>
        exchange.messageId === messageId ? { ...exchange, ...getChanges(exchange) } : exchange,
      ),
    );
  }

  /** A message that the server does not have yet reappears as failed after a restart. */
  private persistUnsentExchanges(): void {
    const unsentExchanges = this.getExchanges()
      .filter((exchange) => !exchange.isStored)
      .map((exchange): Exchange => ({ ...exchange, status: "failed", errorCode: undefined }));
    this.session.storage.write(UNSENT_EXCHANGES_KEY, unsentExchanges);
  }

  private getExchanges(): readonly Exchange[] {
    return this.state.getState().exchanges;
  }

  private setExchanges(exchanges: readonly Exchange[]): void {
    this.state.setState({ exchanges });
  }
}

function getEventChanges(exchange: Exchange, event: ReplyEvent): Partial<Exchange> {
  switch (event.type) {
    case "accepted":
      return { isStored: true, position: event.message.position };
    case "delta":
      return { replyText: exchange.replyText + event.text };
    case "completed":
      return { status: "answered", replyText: event.reply.text };
    case "failed":
      return { status: "failed", replyText: "" };
  }
}
