export function KeypadBusinessMatches(_props: { dialString: string; maxRowCount: number }) {
  return null;
}
