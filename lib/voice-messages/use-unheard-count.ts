export function useUnheardCount(): number {
  return 0;
}
