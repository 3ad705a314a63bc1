import { createContext } from "react";
import { useStore } from "zustand";

import { useNowMs } from "@/lib/ClockProvider";
import { useRequiredContext } from "@/lib/useRequiredContext";

import type { ExchangeState, ExchangeStore } from "../data/ExchangeStore";

export const ExchangeStoreContext = createContext<ExchangeStore | null>(null);

export function useExchangeStore(): ExchangeStore {
  return useRequiredContext(ExchangeStoreContext, "TutorProvider");
}

export function useExchangeState<Value>(selector: (state: ExchangeState) => Value): Value {
  return useStore(useExchangeStore().state, selector);
}

/** Returns the id of the message whose reply this device is receiving, if any. */
export function useStreamingMessageId(conversationId: string | null): string | undefined {
  return useExchangeState(
    ({ exchanges }) =>
      exchanges.find((row) => row.conversationId === conversationId && row.status === "streaming")
        ?.messageId,
  );
}

export function useIsLimitReached(): boolean {
  const resetsAtMs = useExchangeState((state) => state.limitResetsAtMs);
  return useNowMs() < resetsAtMs;
}
