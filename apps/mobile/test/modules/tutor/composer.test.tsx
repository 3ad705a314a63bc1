import { buildPickedPhoto } from "@test/support/fakeFileService";
import { renderApp } from "@test/support/renderApp";
import { screen, userEvent } from "@testing-library/react-native";

import { CameraPermissionError } from "@/services/FileService";

import {
  getButton,
  listSentBodies,
  pressButton,
  QUESTION,
  receiveAllChunks,
  renderChat,
  REPLY,
  sendMessage,
  typeMessage,
} from "./support";

const photo = buildPickedPhoto();

async function renderChatWithPhoto() {
  const app = await renderChat();
  app.device.files.pickPhotos.mockResolvedValueOnce([photo]);
  await pressButton("Add a photo");
  await pressButton("Choose from library");
  return app;
}

test("a blank message cannot be sent", async () => {
  await renderChat();

  typeMessage(" \n");

  expect(getButton("Send")).toBeDisabled();
});

test("sending clears the input", async () => {
  await renderChat();

  await sendMessage();

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a double tap on Send does not stop the reply", async () => {
  await renderChat();
  typeMessage(QUESTION);

  await userEvent.press(getButton("Send"));
  await userEvent.press(getButton("Stop"));

  await receiveAllChunks();
  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

test("the first message of a new chat leaves no draft for the next one", async () => {
  const url = "/conversation/new";
  const { api, device, closeApp } = await renderApp({ url });
  await sendMessage();

  closeApp();
  await renderApp({ api, device, url });

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a draft survives a restart", async () => {
  const { api, device, url, closeApp } = await renderChat();
  typeMessage(QUESTION);

  closeApp();
  await renderApp({ api, device, url });

  expect(screen.getByLabelText("Message")).toHaveDisplayValue(QUESTION);
});

test("near the limit, the counter counts an emoji as one character", async () => {
  await renderChat();

  typeMessage("🌅".repeat(3990));

  expect(screen.getByText("10 characters left")).toBeOnTheScreen();
});

test("a message over 4,000 characters cannot be sent", async () => {
  await renderChat();

  typeMessage("x".repeat(4001));

  expect(screen.getByText("1 character over")).toBeOnTheScreen();
  expect(getButton("Send")).toBeDisabled();
});

test("offline, sending needs a connection", async () => {
  const { setOnline } = await renderChat();
  typeMessage(QUESTION);

  await setOnline(false);

  expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
  expect(getButton("Send")).toBeDisabled();
});

test("a photo can be sent without text", async () => {
  const { api } = await renderChatWithPhoto();

  await pressButton("Send");

  expect(listSentBodies(api)).toMatchObject([{ text: "", photo: btoa(photo.uri) }]);
});

test("a removed photo is not sent", async () => {
  const { api } = await renderChatWithPhoto();
  await pressButton("Remove photo");

  await sendMessage();

  expect(listSentBodies(api)).toMatchObject([{ photo: null }]);
});

test("a photo from the camera is previewed", async () => {
  const { device } = await renderChat();
  device.files.takePhoto.mockResolvedValueOnce(photo);
  await pressButton("Add a photo");

  await pressButton("Take a photo");

  expect(screen.getByLabelText("Attached photo")).toBeOnTheScreen();
});

test("a denied camera leads to the system settings", async () => {
  const { device } = await renderChat();
  device.files.takePhoto.mockRejectedValueOnce(new CameraPermissionError());
  await pressButton("Add a photo");
  await pressButton("Take a photo");

  await pressButton("Open Settings");

  expect(device.openSystemSettings).toHaveBeenCalled();
});
