export function VerificationReminder(_props: object) {
  return null;
}
