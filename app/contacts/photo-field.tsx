import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/use-action";
import { pickImage } from "@/lib/permissions/pick-image";
import { useRuntime } from "@/lib/runtime/context";

interface PhotoFieldProps {
  photoUri: string | null;
  isBusiness: boolean;
  onChange(photoUri: string | null): void;
}

export function PhotoField({ photoUri, isBusiness, onChange }: PhotoFieldProps) {
  const runtime = useRuntime();
  const runAction = useAction();

  async function pickPhoto() {
    const image = await pickImage(runtime, { cropToSquare: true });
    if (image) onChange(image.uri);
  }

  return (
    <View className="items-center gap-1">
      <Avatar
        photoUri={photoUri}
        icon={isBusiness ? "storefront" : "person"}
        tone="primary"
        shape={isBusiness ? "square" : "circle"}
        size={96}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="plain"
          isCompact
          icon="add-a-photo"
          label={photoUri ? "Change photo" : "Add photo"}
          onPress={() => runAction(pickPhoto())}
        />
        {photoUri && (
          <Button
            variant="plain"
            tone="danger"
            isCompact
            label="Remove photo"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
