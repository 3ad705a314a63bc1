import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from "react";

import { useServices } from "@/services/Services";
import type { Session } from "@/session/createSession";

import { ExchangeStore } from "../data/ExchangeStore";
import { ExchangeStoreContext } from "../hooks/useExchangeStore";

/** Keeps replies streaming on every signed-in screen, and stops them when the session ends. */
export function TutorProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  const services = useServices();
  const store = useMemo(() => new ExchangeStore(session, services), [session, services]);
  useEffect(() => () => store.stopAllReplies(), [store]);

  return <ExchangeStoreContext value={store}>{children}</ExchangeStoreContext>;
}
