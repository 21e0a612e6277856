import type { Dependencies } from "../../src/dependencies";

export async function seedToday(_dependencies: Dependencies): Promise<void> {}
