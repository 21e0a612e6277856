export function RecordingSettingsSection(_props: object) {
  return null;
}
