import type { Dependencies } from "../../src/dependencies";

export async function seedVoiceMessages(_dependencies: Dependencies): Promise<void> {}
