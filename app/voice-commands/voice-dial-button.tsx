export function VoiceDialButton(_props: object) {
  return null;
}
