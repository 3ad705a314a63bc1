import { randomUUID } from "node:crypto";

import type { ErrorCode, ErrorResponse } from "@/api/generated";
import type { Planner } from "@/sync/model/planner";

import { FakeAccount } from "./FakeAccount";

const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** The shape of a generated `…Data` type. */
interface OperationData {
  url: string;
  body?: unknown;
}

export interface FakeRequest<Body = unknown> {
  /** The method and the path template, such as "PATCH /courses/{id}". */
  route: string;
  path: Record<string, string>;
  query: URLSearchParams;
  body: Body;
  token: string | undefined;
}

export interface FakeResponse {
  status: number;
  body: unknown;
  headers: Record<string, string>;
}

type Handler = (request: FakeRequest) => unknown;
/** Replaces a route's handler for one request. `callHandler` runs the regular one. */
type Interceptor = (callHandler: () => unknown) => unknown;

/** Thrown by a handler to send an error response. */
export class HttpError extends Error {
  readonly body: ErrorResponse;

  constructor(
    readonly status: number,
    code: ErrorCode,
    extraFields: object = {},
  ) {
    super(code);
    this.body = { code, message: `status=${status} code=${code}`, ...extraFields };
  }
}

/** Thrown by a handler to drop the connection without a response. */
export class ConnectionLostError extends Error {}

/** Routing, authentication and scripted failures. Each feature registers its own routes. */
export class FakeServer {
  readonly accounts: FakeAccount[] = [];
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, Handler>();
  private readonly interceptors = new Map<string, Interceptor[]>();
  private readonly accountsByToken = new Map<string | undefined, FakeAccount>();
  private readonly revocationCodes = new Map<string | undefined, ErrorCode>();

  addAccount(planner: Planner): FakeAccount {
    const account = new FakeAccount(planner);
    this.accounts.push(account);
    return account;
  }

  issueToken(account: FakeAccount): string {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return token;
  }

  /** Makes every issued token answer 401 with `code`. */
  revokeTokens(code: "unauthorized" | "account_deleted" = "unauthorized"): void {
    this.accountsByToken.forEach((_, token) => this.revocationCodes.set(token, code));
    this.accountsByToken.clear();
  }

  authenticateToken(token: string | undefined): FakeAccount {
    const account = this.accountsByToken.get(token);
    if (!account) {
      throw new HttpError(401, this.revocationCodes.get(token) ?? "unauthorized");
    }
    return account;
  }

  /** Registers or replaces a route that needs no token. */
  addPublicRoute<Data extends OperationData, Response>(
    route: `${Method} ${Data["url"]}`,
    handler: (request: FakeRequest<Data["body"]>) => Response | Promise<Response>,
  ): void {
    this.handlers.set(route, handler);
  }

  /** Registers or replaces a route that needs a token. */
  addRoute<Data extends OperationData, Response>(
    route: `${Method} ${Data["url"]}`,
    handler: (
      request: FakeRequest<Data["body"]>,
      account: FakeAccount,
    ) => Response | Promise<Response>,
  ): void {
    this.handlers.set(route, (request) => handler(request, this.authenticateToken(request.token)));
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  interceptNextRequest(route: string, interceptor: Interceptor): void {
    this.interceptors.set(route, [...(this.interceptors.get(route) ?? []), interceptor]);
  }

  /** Fails the next request before it has any effect. Call it repeatedly to fail several. */
  failNextRequest(route: string, error: HttpError | ConnectionLostError): void {
    this.interceptNextRequest(route, () => Promise.reject(error));
  }

  /** Lets the next request take effect, and then drops the connection. */
  loseNextResponse(route: string): void {
    this.interceptNextRequest(route, async (callHandler) => {
      await callHandler();
      throw new ConnectionLostError();
    });
  }

  delayNextRequest(route: string, delayMs: number): void {
    this.interceptNextRequest(route, (callHandler) =>
      new Promise((resolve) => setTimeout(resolve, delayMs)).then(callHandler),
    );
  }

  async handleRequest(
    method: string,
    url: URL,
    { body, token }: Pick<FakeRequest, "body" | "token">,
  ): Promise<FakeResponse> {
    try {
      const { route, path } = this.matchRoute(`${method} ${url.pathname}`);
      const request = { route, path, query: url.searchParams, body, token };
      this.requests.push(request);
      const callHandler = () => this.handlers.get(route)!(request);
      const interceptor = this.interceptors.get(route)?.shift();
      const result = await (interceptor ? interceptor(callHandler) : callHandler());
      const headers = { "sync-revision": String(this.accountsByToken.get(token)?.revision) };
      return { status: result === undefined ? 204 : 200, body: result, headers };
    } catch (error) {
      if (error instanceof HttpError) {
        return { status: error.status, body: error.body, headers: {} };
      }
      throw error;
    }
  }

  private matchRoute(requestLine: string): Pick<FakeRequest, "route" | "path"> {
    for (const route of this.handlers.keys()) {
      const routePattern = new RegExp(`^${route.replace(PATH_PARAMETER_PATTERN, "(?<$1>[^/]+)")}$`);
      const match = routePattern.exec(requestLine);
      if (match) {
        return { route, path: { ...match.groups } };
      }
    }
    throw new HttpError(404, "not_found");
  }
}
