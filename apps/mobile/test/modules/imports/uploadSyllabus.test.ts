import { buildPickedPdf } from "@test/support/fakeFileService";
import { getAdapter } from "axios";

import { createApiClient } from "@/api/createApiClient";
import { uploadSyllabus } from "@/modules/imports/data/uploadSyllabus";
import { deviceFileAccess } from "@/services/device/deviceFileAccess";

const mockSendRequest = jest.fn();

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: {
    addListener: jest.fn(),
    sendRequest: (...args: unknown[]) => mockSendRequest(...args),
  },
}));
// axios reads these globals when it loads.
jest.mock("axios", () => {
  Object.assign(globalThis, {
    FormData: jest.requireActual("react-native/Libraries/Network/FormData").default,
    XMLHttpRequest: jest.requireActual("react-native/Libraries/Network/XMLHttpRequest").default,
  });
  return jest.requireActual("axios");
});

const pdf = buildPickedPdf();

/** Resolves with what React Native's XMLHttpRequest passes to the native networking module. */
function captureNativeRequest() {
  return new Promise<{ headers: object; body: object }>((resolve, reject) => {
    mockSendRequest.mockImplementationOnce((_method, _trackingName, _url, headers, body) =>
      resolve({ headers, body }),
    );
    uploadSyllabus([pdf], {
      client: createApiClient({ baseUrl: "https://api.example.com", adapter: getAdapter("xhr") }),
      fileAccess: deviceFileAccess,
      courseId: undefined,
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    }).catch(reject);
  });
}

test("a file reaches the native module as a part with its URI and type", async () => {
  const { body } = await captureNativeRequest();

  expect((body as { getParts: () => unknown }).getParts()).toMatchObject([
    { fieldName: "files", uri: pdf.uri, headers: { "content-type": "application/pdf" } },
  ]);
});

test("the content type is left to the native module, which adds the boundary", async () => {
  const { headers } = await captureNativeRequest();

  expect(headers).not.toHaveProperty("content-type");
});
