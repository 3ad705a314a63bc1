import { ConnectionLostError } from "@test/fakeApi/FakeServer";
import { buildCourse } from "@test/support/builders";
import { buildPickedPdf, buildPickedPhoto } from "@test/support/fakeFileService";
import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import { CameraPermissionError } from "@/services/FileService";

async function renderWithPdf(file = buildPickedPdf()) {
  const app = await renderApp({ url: "/add-course" });
  app.device.files.pickDocument.mockResolvedValueOnce(file);
  return app;
}

async function choosePhotos(count: number) {
  const app = await renderApp({ url: "/add-course" });
  const photos = Array.from({ length: count }, (_, index) => buildPickedPhoto(index));
  app.device.files.pickPhotos.mockResolvedValueOnce(photos);
  await pressButton(/Choose photos/);
  return { ...app, photos };
}

test("a picked PDF is uploaded at once", async () => {
  await renderWithPdf();

  await pressButton(/Upload a PDF/);

  expect(screen.getByLabelText("Uploaded, done, 412 KB")).toBeOnTheScreen();
});

test("a 20 MB PDF is refused before any upload", async () => {
  const { api } = await renderWithPdf(buildPickedPdf({ sizeBytes: 20 * 1024 * 1024 }));

  await pressButton(/Upload a PDF/);

  expect(screen.getByText("This PDF is 20 MB. The limit is 15 MB.")).toBeOnTheScreen();
  expect(api.listRequests("POST /imports")).toEqual([]);
});

test("an upload for a course names that course", async () => {
  const course = buildCourse();
  const { api, device } = await renderApp({
    url: `/add-course?courseId=${course.id}`,
    rows: { courses: [course] },
  });
  device.files.pickDocument.mockResolvedValueOnce(buildPickedPdf());

  await pressButton(/Upload a PDF/);

  const form = api.listRequests("POST /imports")[0]!.body as FormData;
  expect(form.getAll("courseId")).toEqual([course.id]);
});

test("a failed upload is retried without picking the file again", async () => {
  const { api } = await renderWithPdf();
  api.failNextRequest("POST /imports", new ConnectionLostError());
  await pressButton(/Upload a PDF/);

  await pressButton("Retry");

  expect(screen.getByText("Reading your syllabus")).toBeOnTheScreen();
});

test("a cancelled upload returns to the choices without an error", async () => {
  const { api } = await renderWithPdf();
  api.delayNextRequest("POST /imports", 5000);
  await pressButton(/Upload a PDF/);

  await pressButton("Cancel upload");
  await advanceTime(5000);

  expect(screen.getByRole("button", { name: /Upload a PDF/ })).toBeEnabled();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("uploads need a connection", async () => {
  const { setOnline } = await renderApp({ url: "/add-course" });

  await setOnline(false);

  expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Upload a PDF/ })).toBeDisabled();
});

test("manual entry works offline", async () => {
  const { setOnline, getPathname } = await renderApp({ url: "/add-course" });
  await setOnline(false);

  await pressButton(/Enter manually/);

  expect(getPathname()).toBe("/course/new");
});

test.each([
  ["Move page 3 earlier", [0, 2, 1]],
  ["Move page 1 later", [1, 0, 2]],
  ["Remove page 2", [0, 2]],
])("after %s, photos are uploaded in the order %j", async (action, expectedIndexes) => {
  const { device, photos } = await choosePhotos(3);
  const appendFilePart = jest.spyOn(device.files, "appendFilePart");
  await pressButton(action);

  await pressButton(/^Upload \d photos/);

  const uploadedIndexes = appendFilePart.mock.calls.map(([, , file]) => photos.indexOf(file));
  expect(uploadedIndexes).toEqual(expectedIndexes);
});

test("eleven photos cannot be uploaded", async () => {
  await choosePhotos(11);

  expect(screen.getByText(/The limit is 10 photos/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Upload 11 photos" })).toBeDisabled();
});

test("a camera photo is added to the chosen ones", async () => {
  const { device } = await choosePhotos(1);
  device.files.takePhoto.mockResolvedValueOnce(buildPickedPhoto(1));

  await pressButton("Camera");

  expect(screen.getByText("2 of 10 photos")).toBeOnTheScreen();
});

test("going back with photos asks first", async () => {
  await choosePhotos(1);

  await pressButton("Back");

  expect(screen.getByText("Discard these photos?")).toBeOnTheScreen();
});

test("going back during the upload of photos asks first", async () => {
  const { api } = await choosePhotos(1);
  api.delayNextRequest("POST /imports", 5000);
  await pressButton("Upload 1 photo");

  await pressButton("Back");

  expect(screen.getByText("Discard these photos?")).toBeOnTheScreen();
});

test("uploaded photos open their import without a confirmation", async () => {
  const { getPathname } = await choosePhotos(1);

  await pressButton("Upload 1 photo");

  expect(getPathname()).toMatch(/^\/import\//);
});

test("a denied camera links to the system settings", async () => {
  const { device } = await renderApp({ url: "/add-course" });
  device.files.takePhoto.mockRejectedValueOnce(new CameraPermissionError());
  await pressButton(/Take photos/);

  await pressButton("Open Settings");

  expect(device.openSystemSettings).toHaveBeenCalled();
});
