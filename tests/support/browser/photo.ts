import sharp from "sharp";

const MIN_PHOTO_BYTES = 5 * 1024 * 1024;
const UPRIGHT_SIZE = { width: 3024, height: 4032 };

/** A 12-megapixel JPEG of 5 MB or more, stored as a camera stores it: on its side, with grain and a position. */
export async function createCameraPhoto() {
  const noise = { type: "gaussian", mean: 128, sigma: 14 };
  const grain = await sharp({ create: { ...UPRIGHT_SIZE, channels: 3, background: "gray", noise } })
    .raw()
    .toBuffer();
  const raw = { ...UPRIGHT_SIZE, channels: 3 };
  const upright = await sharp("assets/themes/summit.webp")
    .resize({ ...UPRIGHT_SIZE, position: "center" })
    .modulate({ brightness: 1.3, hue: -25 })
    .composite([{ input: grain, raw, blend: "hard-light" }])
    .removeAlpha()
    .raw()
    .toBuffer();

  for (let quality = 88; ; quality += 1) {
    const buffer = await sharp(upright, { raw })
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 47/1 0/1" } })
      .jpeg({ quality })
      .toBuffer();
    if (buffer.length >= MIN_PHOTO_BYTES) return buffer;
  }
}

/** Presses `buttonName`, and gives `buffer` to the photo picker that it opens. */
export async function choosePhoto({ page, pressButton }, buffer, buttonName = "Choose a photo") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(buttonName)]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

/** Opens the editor from the gallery, and saves `buffer` as a theme. `adjustTheme` runs before the save. */
export async function createTheme(phone, buffer, name, adjustTheme = async () => {}) {
  await phone.navigateTo("Themes");
  await phone.pressButton("Create");
  await choosePhoto(phone, buffer);
  await phone.page.getByRole("textbox", { name: "Name" }).fill(name);
  await adjustTheme();
  await phone.pressButton("Save and apply");
  await phone.page.getByRole("radio", { name: `${name}, in use` }).waitFor();
}
