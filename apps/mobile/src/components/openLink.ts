import { Linking } from "react-native";

import { showToast } from "./overlays/toast";

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: "This link can't be opened. Check its address.", isError: true }),
  );
}
