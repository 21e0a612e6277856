export function VideoCallButton(_props: { dialString: string }) {
  return null;
}
