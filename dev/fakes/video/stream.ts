export function createFakeStream(...kinds: ("audio" | "video")[]): MediaStream {
  const tracks = kinds.map((kind) => ({ kind, enabled: true }));
  return { getTracks: () => tracks } as MediaStream;
}
