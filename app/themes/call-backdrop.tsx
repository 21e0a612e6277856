import { View } from "react-native";

export function CallBackdrop(_props: { contactId: string | null; isRinging: boolean }) {
  return <View className="absolute inset-0 bg-[#0B1030]" />;
}
