import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../server/openapi.json",
  output: "src/api/generated",
  plugins: [
    "@hey-api/typescript",
    // Without `throwOnError`, a response that fails validation resolves.
    { name: "@hey-api/client-axios", throwOnError: true },
    { name: "zod", dates: { offset: true }, requests: false },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
  ],
});
