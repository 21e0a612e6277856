import type { Dependencies } from "../../src/dependencies";

export async function seedReputation(_dependencies: Dependencies): Promise<void> {}
