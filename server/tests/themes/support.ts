import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { uploadFile } from "../media/support";

export function createBackground(width = 1080, height = 1920) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export async function uploadBackground(user, image = createBackground()) {
  return (await uploadFile(user, await image.jpeg().toBuffer()).expect(201)).body.id;
}

export function putTheme(user, fields, id = randomUUID()) {
  return user.client.put(`/themes/${id}`).send({
    name: "Lake",
    textColor: "#FFFFFF",
    buttonStyle: "round",
    scrimOpacity: 0.3,
    ringingScrimOpacity: 0.1,
    ...fields,
  });
}

export async function createTheme(user, fields = {}) {
  return (await putTheme(user, { mediaId: await uploadBackground(user), ...fields }).expect(200)).body;
}
