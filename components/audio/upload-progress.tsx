import { View } from "react-native";

/** `fraction` is from 0 to 1. */
export function UploadProgress({ fraction }: { fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 self-stretch overflow-hidden rounded-full bg-muted-tint"
    >
      <View className="h-1 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
