/** Presses `buttonName`, and answers the file picker that it opens. */
export async function chooseFile(phone, buttonName, { name, content, mimeType = "text/plain" }) {
  const pendingChooser = phone.page.waitForEvent("filechooser");
  await phone.pressButton(buttonName);
  await (await pendingChooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
