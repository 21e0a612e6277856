import { isAvailableAsync, sendSMSAsync } from "expo-sms";

import { UserFacingError } from "@/lib/api/error-message";

export async function openComposer(number: string, text: string): Promise<void> {
  if (!(await isAvailableAsync())) throw new UserFacingError("This phone can’t send text messages.");
  await sendSMSAsync(number, text);
}
