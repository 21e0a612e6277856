export function CallDirectoryStatus(_props: object) {
  return null;
}
