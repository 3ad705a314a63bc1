import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useRef,
} from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { useRequiredContext } from "@/lib/useRequiredContext";

import { useExpiringState } from "../hooks/useExpiringState";
import { RISE_DURATION_MS, RisingAmount, type RisingAmountProps } from "./RisingAmount";

interface Animation extends RisingAmountProps {
  startMs: number;
}

const RisingAmountContext = createContext<((amount: number) => void) | null>(null);

/** Draws an amount above every screen, rising from the position of the last touch. */
export function RisingAmountProvider({ children }: PropsWithChildren): ReactElement {
  const lastTouch = useRef<RisingAmountProps["origin"]>(null);
  const [animation, setAnimation] = useExpiringState<Animation>(RISE_DURATION_MS);

  const showRisingAmount = useCallback(
    (amount: number) => {
      // A screen reader activates a control without a touch.
      if (lastTouch.current) {
        setAnimation({ amount, origin: lastTouch.current, startMs: Date.now() });
      }
    },
    [setAnimation],
  );

  /** Returns false, so that the touch still reaches its target. */
  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastTouch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={recordTouch}>
      <RisingAmountContext value={showRisingAmount}>{children}</RisingAmountContext>
      {animation && (
        <RisingAmount key={animation.startMs} amount={animation.amount} origin={animation.origin} />
      )}
    </View>
  );
}

export function useShowRisingAmount(): (amount: number) => void {
  return useRequiredContext(RisingAmountContext, "RisingAmountProvider");
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
