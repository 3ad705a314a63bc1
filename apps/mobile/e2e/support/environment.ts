/** Set `E2E_USE_DEV_SERVERS=1` to test against a running `npm run dev` instead of a fresh build. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === "1";

export const API_PORT = USES_DEV_SERVERS ? 8000 : 8100;
export const APP_PORT = USES_DEV_SERVERS ? 8081 : 8181;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const TIME_ZONE = "America/New_York";

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql://127.0.0.1:5432");
databaseUrl.pathname = "/sundue_e2e";

/** A database of the tests' own, on the developer's PostgreSQL server. */
export const DATABASE_URL = databaseUrl.href;
