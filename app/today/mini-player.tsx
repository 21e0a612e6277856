export function MiniPlayer(_props: object) {
  return null;
}
