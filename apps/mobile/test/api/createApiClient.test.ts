import { type AxiosAdapter, AxiosError } from "axios";

import { ApiError } from "@/api/ApiError";
import { createApiClient } from "@/api/createApiClient";
import { toSubmitFailure } from "@/api/errorMessages";
import { listCourses } from "@/api/generated";

function sendRequest(adapter: AxiosAdapter, onUnauthorized = jest.fn()) {
  const baseUrl = "https://api.sundue.test";
  return listCourses({
    client: createApiClient({ baseUrl, adapter, token: "abc", onUnauthorized }),
  });
}

function createErrorAdapter(status: number, data: unknown, headers = {}): AxiosAdapter {
  return async (config) => {
    const response = { status, statusText: "", headers, config, data };
    throw new AxiosError("failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

test("a request has the bearer token and a 30 s timeout", async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: [] });

  await sendRequest(adapter);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    url: "https://api.sundue.test/courses",
    headers: { Authorization: "Bearer abc" },
    timeout: 30_000,
  });
});

test("a 401 is reported with its code", async () => {
  const onUnauthorized = jest.fn();
  const adapter = createErrorAdapter(401, { code: "account_deleted", message: "" });

  await expect(sendRequest(adapter, onUnauthorized)).rejects.toBeInstanceOf(ApiError);

  expect(onUnauthorized).toHaveBeenCalledWith("account_deleted");
});

test("a proxy's HTML error page keeps its status", async () => {
  const request = sendRequest(createErrorAdapter(502, "<h1>Bad Gateway</h1>"));

  await expect(request).rejects.toMatchObject({ code: "unexpected", status: 502 });
});

test.each([
  [AxiosError.ERR_NETWORK, "network_error"],
  [AxiosError.ECONNABORTED, "timeout"],
  [AxiosError.ERR_CANCELED, "cancelled"],
])("axios code %s becomes %s", async (axiosCode, expectedCode) => {
  const request = sendRequest(() => Promise.reject(new AxiosError("failed", axiosCode)));

  await expect(request).rejects.toMatchObject({ code: expectedCode });
});

test("a field error is shown on its field, without the server's message", () => {
  const fieldErrors = [{ field: "name", code: "course_name_taken", message: "name is not unique" }];

  const failure = toSubmitFailure(new ApiError("course_name_taken", "conflict", { fieldErrors }));

  expect(failure).toEqual({ fieldErrors: { name: "You already have a course with this name." } });
});

test.each([
  ["5", "Try again in 1 minute."],
  ["700", "Try again in 12 minutes."],
  ["7000", "Try again in 2 hours."],
  ["Wed, 07 Oct 2026 07:28:00 GMT", "Wait a while and try again."],
])("a rate limit with Retry-After %j says %j", async (retryAfter, expectedAdvice) => {
  const body = { code: "rate_limited", message: "" };
  const adapter = createErrorAdapter(429, body, { "retry-after": retryAfter });

  const failure = await sendRequest(adapter).catch(toSubmitFailure);

  expect(failure).toEqual({ message: `Too many tries for now. ${expectedAdvice}` });
});
