import { useMemo } from "react";

import { buildSubmitFailure } from "@/api/errorMessages";
import type { SubmitFailure } from "@/components/form/useForm";

import { submitMutations } from "./engine/submitMutations";
import { useSyncEngine } from "./hooks";
import type { Mutation } from "./model/mutation";

interface Mutations {
  /** Applies the mutations at once, and sends them as soon as possible. */
  mutate: (...mutations: Mutation[]) => void;
  /** `mutate` for forms: waits up to a second, and rolls back if the server refuses the first. */
  submit: (...mutations: Mutation[]) => Promise<SubmitFailure | undefined>;
}

/** The one write path of planner data, online or not. */
export function useMutations(): Mutations {
  const engine = useSyncEngine();
  return useMemo(
    () => ({
      mutate: (...mutations) => void engine.enqueueMutations(mutations),
      submit: async (...mutations) => {
        const rejection = await submitMutations(engine, mutations);
        return rejection && buildSubmitFailure(rejection);
      },
    }),
    [engine],
  );
}
