import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "@/App";
import { createDeviceServices } from "@/services/device/createDeviceServices";

import { createBrowserServices } from "./browser/createBrowserServices";

// The dev API runs on the host that serves the bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? "8000";
const apiUrl = `http://${metroHost}:${apiPort}`;

const services =
  Platform.OS === "web" ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl);

registerRootComponent(() => <App services={services} />);
