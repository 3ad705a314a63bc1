import { createFakeApi, type FakeApiOptions } from "@test/fakeApi/createFakeApi";
import { buildSyllabus } from "@test/support/importBuilders";
import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { screen } from "@testing-library/react-native";

import type { ExtractedSyllabus } from "@/api/generated";

export async function pressSave() {
  await pressButton(/^Save \d+ item/);
}

export async function renderReview(
  extracted: Partial<ExtractedSyllabus>,
  rows?: FakeApiOptions["rows"],
) {
  const api = createFakeApi({ rows });
  const { id } = api.imports.addImport({ status: "ready", extracted: buildSyllabus(extracted) });
  const app = await renderApp({ api, url: `/import/${id}` });
  await screen.findByRole("button", { name: "Discard" });
  return { ...app, importId: id };
}
