/** Returns the handler of a long press on the Keypad's `digit`, 2 to 9. */
export function useSpeedDial(): (digit: string) => void {
  return () => {};
}
