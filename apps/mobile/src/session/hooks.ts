import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { ApiClient } from "@/api/createApiClient";
import { useRequiredContext } from "@/lib/useRequiredContext";
import type { JsonStorage } from "@/services/JsonStorage";

import type { Session } from "./createSession";
import type { SessionActions, SessionEndReason, SessionManager } from "./createSessionManager";

export type AccountStorage = Pick<JsonStorage, "read" | "write" | "remove">;

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

/** Returns null while signed out. */
export function useCurrentSession(): Session | null {
  return useStore(useSessionManager().state, ({ session }) => session);
}

export function useSessionEndReason(): SessionEndReason | null {
  return useStore(useSessionManager().state, ({ endReason }) => endReason);
}

export function useSessionActions(): SessionActions {
  return useSessionManager();
}

/** Returns the session's client on a signed-in screen, and otherwise one without a token. */
export function useApiClient(): ApiClient {
  const { anonymousClient } = useSessionManager();
  return useContext(SessionContext)?.client ?? anonymousClient;
}

/** Returns storage that is private to the signed-in account, and is cleared at sign-out. */
export function useAccountStorage(): AccountStorage {
  return useRequiredContext(SessionContext, "SessionProvider").storage;
}

function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, "SessionManagerProvider");
}
