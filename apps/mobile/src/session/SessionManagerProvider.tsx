import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useState } from "react";

import { createQueryClient } from "@/api/createQueryClient";
import { useQueryRefetchTriggers } from "@/api/useQueryRefetchTriggers";
import { useServices } from "@/services/Services";

import { createSessionManager } from "./createSessionManager";
import { SessionManagerContext } from "./hooks";

/** Restores the stored session, and supplies what the signed-out screens need. */
export function SessionManagerProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  const [anonymousQueryClient] = useState(createQueryClient);
  useQueryRefetchTriggers(services.network);

  return (
    <SessionManagerContext value={manager}>
      <QueryClientProvider client={anonymousQueryClient}>{children}</QueryClientProvider>
    </SessionManagerContext>
  );
}
