import path from "node:path";

import { createFakeApi, type FakeApi, type FakeApiOptions } from "@test/fakeApi/createFakeApi";
import { userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { type Services, ServicesContext } from "@/services/Services";
import { createSessionManager } from "@/session/createSessionManager";

import { NOW } from "./builders";
import { createTestDevice, type TestDevice } from "./createTestDevice";
import { advanceTime, runAndSettle } from "./timers";

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");

export interface RenderAppOptions extends FakeApiOptions {
  url?: string;
  now?: string;
  isSignedIn?: boolean;
  /** Replaces the API that `rows` and `profile` would create, to script it before the launch. */
  api?: FakeApi;
  /** Pass an earlier render's device, with its `api`, to relaunch the app. */
  device?: TestDevice;
  services?: Partial<Services>;
}

/** Renders the real routes on fake timers, and waits for the first pull. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", now = NOW, isSignedIn = true } = options;
  const api = options.api ?? createFakeApi(options);
  const device: TestDevice = Object.assign(
    options.device ?? createTestDevice(api),
    options.services,
  );
  jest.useFakeTimers({ now: new Date(now) });

  if (isSignedIn) {
    const { user } = api.account.planner;
    createSessionManager(device).startSession({ token: api.issueToken(api.account), user });
  }
  const { getPathname, getSearchParams, unmount } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={device}>{children}</ServicesContext>,
  });
  await advanceTime();

  return {
    api,
    device,
    user: userEvent.setup(),
    getPathname,
    getSearchParams,
    closeApp: unmount,
    setOnline: (isOnline: boolean) => runAndSettle(() => device.network.setOnline(isOnline)),
  };
}
