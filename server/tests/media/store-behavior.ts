import { expect, test } from "vitest";

import { createSampleWav } from "../../dev/media/sample-audio";
import { removeUnreferencedMediaJob } from "../../src/media/removal";
import { createImage, uploadAudio, uploadFile } from "./support";

/** Declares the tests that must pass with every `MediaStore`. */
export function testStoreBehavior(startServer) {
  const wavFile = createSampleWav({ durationSec: 2 });

  async function startWithUpload() {
    const server = await startServer();
    const owner = await server.createUser();
    return { server, owner, upload: await uploadAudio(owner) };
  }

  test("returns an uploaded image byte for byte, with the type of its content", async () => {
    const owner = await (await startServer()).createUser();
    const image = await createImage().jpeg().toBuffer();
    const { body } = await uploadFile(owner, image, "photo.txt").expect(201);

    const response = await owner.client.get(body.mediaUrl).expect(200);

    expect(response.type).toBe("image/jpeg");
    expect(response.body.equals(image)).toBe(true);
  });

  test("returns a ten-minute recording byte for byte", async () => {
    const owner = await (await startServer()).createUser();
    const recording = createSampleWav({ durationSec: 600 });
    const { body } = await uploadFile(owner, recording).expect(201);

    const response = await owner.client.get(body.mediaUrl).responseType("blob").expect(200);

    expect(response.body.equals(recording)).toBe(true);
  });

  test.each([
    { range: "bytes=100-199", expected: [100, 199] },
    { range: "bytes=64000-", expected: [64_000, 64_043] },
    { range: "bytes=-10", expected: [64_034, 64_043] },
  ])("answers $range with those bytes", async ({ range, expected: [start, end] }) => {
    const { owner, upload } = await startWithUpload();

    const response = await owner.client
      .get(upload.mediaUrl)
      .set("Range", range)
      .responseType("blob")
      .expect(206);

    expect(response.headers["content-range"]).toBe(`bytes ${start}-${end}/${wavFile.length}`);
    expect(response.body).toEqual(wavFile.subarray(start, end + 1));
  });

  test("deletes an upload that nothing references after an hour", async () => {
    const { server, upload } = await startWithUpload();
    server.advanceTime({ hours: 1 });

    await removeUnreferencedMediaJob.run(server.dependencies);

    await expect(server.dependencies.mediaStore.readFile(upload.id)).rejects.toThrow();
  });
}
