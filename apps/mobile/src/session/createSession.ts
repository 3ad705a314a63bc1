import type { QueryClient } from "@tanstack/react-query";

import type { ApiErrorCode } from "@/api/ApiError";
import { type ApiClient, createApiClient } from "@/api/createApiClient";
import { createQueryClient } from "@/api/createQueryClient";
import type { User } from "@/api/generated";
import { createJsonStorage, type JsonStorage } from "@/services/JsonStorage";
import type { Services } from "@/services/Services";
import { LocalStore } from "@/sync/engine/LocalStore";
import { SyncEngine } from "@/sync/engine/SyncEngine";
import { SyncStorage } from "@/sync/engine/SyncStorage";

export interface Credentials {
  token: string;
  user: User;
}

/** Everything that belongs to one sign-in. The next sign-in shares none of these objects. */
export interface Session {
  client: ApiClient;
  queryClient: QueryClient;
  storage: JsonStorage;
  syncEngine: SyncEngine;
}

export function createSession(
  { apiUrl, network, storage: deviceStorage }: Services,
  { token, user }: Credentials,
  onUnauthorized: (code: ApiErrorCode) => void,
): Session {
  const adapter = network.httpAdapter;
  const client = createApiClient({ baseUrl: apiUrl, adapter, token, onUnauthorized });
  const storage = createJsonStorage(deviceStorage, `accounts/${user.id}`);
  const store = new LocalStore(new SyncStorage(storage), user);

  return {
    client,
    queryClient: createQueryClient(),
    storage,
    syncEngine: new SyncEngine({ client, store, apiUrl, network, token, onUnauthorized }),
  };
}
