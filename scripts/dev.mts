/** Starts the dev server, then Metro once the API answers. Either one stopping stops the other. */

import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import { setTimeout } from "node:timers/promises";

const SERVER_DIRECTORY = "apps/server";
const APP_DIRECTORY = "apps/mobile";
const HEALTH_POLL_INTERVAL_MS = 250;

const apiPort = process.env.API_PORT ?? "8000";
const children: ChildProcess[] = [];
const stopController = new AbortController();

function findMissingPrerequisite(): string | undefined {
  const check = spawnSync("pdm", ["run", "python", "-c", "import sundue"], {
    cwd: SERVER_DIRECTORY,
  });
  if (check.error) {
    return "PDM is not on PATH. Install it with `pipx install pdm`.";
  }
  if (check.status !== 0) {
    return `The server's packages are missing. Run \`pdm install -p ${SERVER_DIRECTORY}\`.`;
  }
  return undefined;
}

function startProcess(command: string, args: string[], cwd: string): void {
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: apiPort };
  const child = spawn(command, args, { cwd, env, stdio: "inherit" });
  child.on("exit", (exitCode) => stopProcesses(exitCode ?? 1));
  children.push(child);
}

function stopProcesses(exitCode: number): void {
  if (!stopController.signal.aborted) {
    stopController.abort();
    process.exitCode = exitCode;
    children.forEach((child) => child.kill());
  }
}

function checkApiHealth(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${apiPort}/health`, { signal: stopController.signal }).then(
    (response) => response.ok,
    () => false,
  );
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
  console.error(missingPrerequisite);
  process.exit(1);
}

process.on("SIGINT", () => stopProcesses(0));
process.on("SIGTERM", () => stopProcesses(0));

startProcess("pdm", ["run", "dev", ...process.argv.slice(2)], SERVER_DIRECTORY);
while (!stopController.signal.aborted) {
  if (await checkApiHealth()) {
    startProcess("expo", ["start", "dev", "--dev-client"], APP_DIRECTORY);
    break;
  }
  await setTimeout(HEALTH_POLL_INTERVAL_MS);
}
