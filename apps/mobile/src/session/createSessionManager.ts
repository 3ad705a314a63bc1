import { Image } from "expo-image";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiErrorCode } from "@/api/ApiError";
import { type ApiClient, createApiClient } from "@/api/createApiClient";
import * as api from "@/api/generated";
import { createJsonStorage } from "@/services/JsonStorage";
import type { Services } from "@/services/Services";

import { createSession, type Credentials, type Session } from "./createSession";
import { migrateStorage } from "./migrateStorage";

const CREDENTIALS_KEY = "credentials";

export type SessionEndReason = "expired" | "account_deleted";

export interface SessionState {
  session: Session | null;
  /** Why the last session ended, unless the student signed out. */
  endReason: SessionEndReason | null;
}

export interface SessionActions {
  startSession: (credentials: Credentials) => void;
  /** Ends the session, and removes all of the account's data and reminders from the device. */
  clearSession: (endReason?: SessionEndReason) => void;
  /** Clears the session at once, and revokes its token if the server is reachable. */
  signOut: () => void;
}

export interface SessionManager extends SessionActions {
  state: StoreApi<SessionState>;
  /** The client for requests that precede sign-in. */
  anonymousClient: ApiClient;
}

export function createSessionManager(services: Services): SessionManager {
  const { apiUrl, network, pushScheduler } = services;
  migrateStorage(services.storage);
  const storage = createJsonStorage(services.storage, "session");
  const storedCredentials = storage.read<Credentials>(CREDENTIALS_KEY);
  const state = createStore<SessionState>(() => ({
    session: storedCredentials ? openSession(storedCredentials) : null,
    endReason: null,
  }));

  function openSession(credentials: Credentials): Session {
    const session = createSession(services, credentials, (code) => {
      // A late response to an earlier session must not end the current one.
      if (session === state.getState().session) {
        handleUnauthorized(session, code);
      }
    });
    return session;
  }

  function handleUnauthorized(session: Session, code: ApiErrorCode): void {
    if (code === "account_deleted") {
      endSession(session, "account_deleted");
      removeAccountData(session);
    } else {
      // The queue stays in storage, and is sent when the same student signs in again.
      endSession(session, "expired");
    }
  }

  function endSession(session: Session, endReason: SessionEndReason | null): void {
    storage.remove(CREDENTIALS_KEY);
    session.syncEngine.stop();
    session.storage.close();
    state.setState({ session: null, endReason });
    session.queryClient.clear();
    void Promise.allSettled([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      services.files.deletePickedFiles(),
    ]);
  }

  function removeAccountData(session: Session): void {
    session.storage.clear();
    void pushScheduler.cancelAll();
  }

  function startSession({ token, user }: Credentials): void {
    storage.write(CREDENTIALS_KEY, { token, user });
    state.setState({ session: openSession({ token, user }), endReason: null });
  }

  function clearSession(endReason?: SessionEndReason): void {
    const { session } = state.getState();
    if (session) {
      endSession(session, endReason ?? null);
      removeAccountData(session);
    }
  }

  function signOut(): void {
    const client = state.getState().session?.client;
    clearSession();
    if (client) {
      // Offline, the token is gone from the device, and expires on the server unused.
      api.signOut({ client }).catch(() => undefined);
    }
  }

  const anonymousClient = createApiClient({ baseUrl: apiUrl, adapter: network.httpAdapter });
  return { state, anonymousClient, startSession, clearSession, signOut };
}
