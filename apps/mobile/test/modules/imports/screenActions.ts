import { createFakeApi, type FakeApiOptions } from "@test/fakeApi/createFakeApi";
import { buildSyllabus } from "@test/support/importBuilders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen, userEvent } from "@testing-library/react-native";

import type { ExtractedSyllabus } from "@/api/generated";

export async function pressControl(name: string | RegExp, role = "button") {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressSave() {
  await pressControl(/^Save \d+ item/);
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
