const MAX_TASK_MS = 30;

/** Maps `items` in short tasks, so that the screen stays responsive. `onProgress` receives a fraction from 0 to 1. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
  onProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let taskStartedAt = Date.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (Date.now() - taskStartedAt < MAX_TASK_MS) continue;
    onProgress?.(results.length / items.length);
    await new Promise((resolve) => setTimeout(resolve));
    taskStartedAt = Date.now();
  }
  return results;
}
