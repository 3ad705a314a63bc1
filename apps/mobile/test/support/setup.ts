import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  ...require("./bottomSheetMock"),
}));

// Jest computes no layout. A tall viewport makes FlashList render about a hundred rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 6000 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock("expo-haptics");
jest.mock("expo-image", () => {
  const actual = jest.requireActual("expo-image");
  Object.assign(actual.Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() });
  return actual;
});
jest.mock("expo-localization", () => {
  const getCalendars = jest.fn();
  return { getCalendars, useCalendars: getCalendars };
});

// The preset's mock drops its listeners, so a test could not send the app to the background.
jest.mock("react-native/Libraries/AppState/AppState", () => ({
  __esModule: true,
  default: require("./appState").fakeAppState,
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .requireMock("expo-localization")
    .getCalendars.mockReturnValue([
      { timeZone: "America/New_York", uses24hourClock: false, firstWeekday: 2 },
    ]);
});
