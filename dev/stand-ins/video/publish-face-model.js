const { cpSync } = require("node:fs");
const path = require("node:path");

/** MediaPipe's script loads its WebAssembly and model by URL, so its package must be among the static files. */
exports.publishFaceModel = function publishFaceModel(publicDirectory) {
  const packageDirectory = path.dirname(require.resolve("@mediapipe/face_detection"));
  cpSync(packageDirectory, path.join(publicDirectory, "face-detection"), { recursive: true });
};
