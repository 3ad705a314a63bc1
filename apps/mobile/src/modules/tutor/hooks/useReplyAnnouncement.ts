import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import type { ExchangeStatus } from "../model/exchanges";

/** Tells a screen reader once that a reply is complete. A live region would read every chunk. */
export function useReplyAnnouncement(status: ExchangeStatus | undefined): void {
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === "streaming" && status === "answered") {
      AccessibilityInfo.announceForAccessibility("The tutor has replied");
    }
    previousStatus.current = status;
  }, [status]);
}
