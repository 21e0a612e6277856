export function ExportButton(_props: object) {
  return null;
}
