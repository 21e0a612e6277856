import type { Dependencies } from "../../src/dependencies";

export async function seedDirectory(_dependencies: Dependencies): Promise<void> {}
