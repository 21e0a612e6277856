import { uploadFile } from "../media/support";

/** Uploads `audio`, queues its transcription, and returns the path that reports on it. */
export async function requestTranscription(user, audio) {
  const upload = await uploadFile(user, audio).expect(201);
  const { body } = await user.client
    .post("/recordings/transcribe")
    .send({ mediaId: upload.body.id })
    .expect(202);
  return `/recordings/transcribe/${body.id}`;
}

/** Returns the finished transcription of `audio`, made through the API. */
export async function transcribeThroughApi(server, audio) {
  const user = await server.createUser();
  const path = await requestTranscription(user, audio);
  await server.runQueuedJobs();
  return (await user.client.get(path).expect(200)).body;
}
