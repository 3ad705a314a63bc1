import type { ExpoConfig } from "expo/config";

import { expo } from "../app.json";

// Native settings stay in the app's own config: the development build is made from that project.
const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};

export default config;
