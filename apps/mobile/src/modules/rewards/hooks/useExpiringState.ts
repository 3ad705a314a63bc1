import { useEffect, useState } from "react";

/** State that returns to null `lifetimeMs` after it was last set. */
export function useExpiringState<Value>(
  lifetimeMs: number,
): [Value | null, (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    if (value === null) {
      return undefined;
    }
    const timer = setTimeout(() => setValue(null), lifetimeMs);
    return () => clearTimeout(timer);
  }, [value, lifetimeMs]);

  return [value, setValue];
}
