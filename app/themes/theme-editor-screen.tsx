import { View } from "react-native";

import type { RouteProps } from "@/app/navigation/area";
import { SignedOutState } from "@/components/signed-out-state";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/hooks/use-user";
import { getErrorMessage } from "@/lib/api/error-message";

import { LivePreview } from "./live-preview";
import { ButtonStyleField, TextColorField } from "./style-fields";
import { useThemeEditor } from "./use-theme-editor";

const ERROR_MESSAGES = {
  too_many_themes: "You have as many themes as an account can hold. Delete one first.",
  quota_exceeded: "Your storage is full. Delete a theme or some voice messages first.",
};

export function ThemeEditorScreen({ route }: RouteProps<"ThemeEditor">) {
  const user = useUser();
  const confirm = useConfirm();
  const runAction = useAction();
  const {
    isNew,
    photo,
    choosePhoto,
    framing,
    setFraming,
    control,
    callStyle,
    saving,
    submitDraft,
    deletion,
  } = useThemeEditor(route.params);

  async function confirmDeletion() {
    const message = "It will be removed from all your phones. This can’t be undone.";
    if (await confirm({ title: "Delete this theme?", message, confirmLabel: "Delete", isDestructive: true }))
      deletion.mutate();
  }

  const title = isNew ? "New theme" : "Edit theme";
  if (!user || !photo) {
    return (
      <Screen title={title}>
        {user ? (
          <EmptyState
            icon="add-photo-alternate"
            title="Start with a photo"
            message="Only you see your themes. The photo’s location is removed."
            action={{ label: "Choose a photo", onPress: () => runAction(choosePhoto()) }}
          />
        ) : (
          <SignedOutState
            icon="palette"
            message="Your themes are saved to your account, so they follow you to a new phone."
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton icon="photo-library" label="Change photo" onPress={() => runAction(choosePhoto())} />
          {!isNew && (
            <IconButton
              icon="delete-outline"
              label="Delete theme"
              isDisabled={deletion.isPending}
              onPress={confirmDeletion}
            />
          )}
        </>
      }
      footer={
        <>
          {saving.isError && (
            <Banner
              icon="error-outline"
              tone="danger"
              className="mx-0"
              message={getErrorMessage(saving.error, ERROR_MESSAGES)}
            />
          )}
          <Button label="Save and apply" isLoading={saving.isPending} onPress={submitDraft} />
        </>
      }
    >
      <ScreenScrollView>
        <Text variant="detail" color="muted" className="px-4 pb-2 text-center">
          Drag to move. Pinch to zoom.
        </Text>
        <LivePreview photo={photo} framing={framing} callStyle={callStyle} onFramingChange={setFraming} />
        <View className="gap-3 px-4">
          <TextColorField control={control} />
          <ButtonStyleField control={control} />
          <FormField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="sentences"
            enterKeyHint="done"
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
