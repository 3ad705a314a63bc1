import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { type Services, ServicesContext } from "@/services/Services";

const routes = require.context("../app");

/** The root component. Each entry point passes its own `services`. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
