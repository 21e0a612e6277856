import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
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
import { useToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useUser } from "@/hooks/use-user";
import { getErrorMessage } from "@/lib/api/error-message";
import { useRuntime } from "@/lib/runtime/context";
import type { PickedImage } from "@/lib/services/files";
import { calculateCropRect, CENTERED_FRAMING } from "@/lib/themes/crop";
import { THEME_IMAGE_SIZE } from "@/lib/themes/image-size";
import { pickThemePhoto } from "@/lib/themes/pick-photo";
import { TEXT_COLORS, themeFormSchema, type ThemeFields } from "@/lib/themes/theme-form";
import { useThemes } from "@/lib/themes/use-themes";

import { LivePreview } from "./live-preview";
import { ButtonStyleField, TextColorField } from "./style-fields";

const DEFAULT_FIELDS: ThemeFields = { name: "", textColor: TEXT_COLORS[0].value, buttonStyle: "round" };

const ERROR_MESSAGES = {
  too_many_themes: "You have as many themes as an account can hold. Delete one first.",
  quota_exceeded: "Your storage is full. Delete a theme or some voice messages first.",
};

export function ThemeEditorScreen({ navigation, route }: RouteProps<"ThemeEditor">) {
  const { themeId, contactId } = route.params;
  const runtime = useRuntime();
  const { ownThemes, themeSelection } = runtime.today;
  const user = useUser();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useAction();
  const themes = useThemes();
  const [savedTheme] = useState(() => themes.find(({ id }) => id === themeId));
  // A retry sends the same ID, so it cannot create a second theme.
  const [id] = useState(() => themeId ?? runtime.services.device.generateUuid());
  const [newPhoto, setNewPhoto] = useState<PickedImage | null>(null);
  const [framing, setFraming] = useState(CENTERED_FRAMING);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(themeFormSchema),
    defaultValues: savedTheme ? themeFormSchema.parse(savedTheme) : DEFAULT_FIELDS,
  });
  const [textColor, buttonStyle] = useWatch({ control, name: ["textColor", "buttonStyle"] });

  const photo = newPhoto ?? (savedTheme && { uri: String(savedTheme.image), ...THEME_IMAGE_SIZE });
  const isPictureChanged = newPhoto !== null || framing.zoom > CENTERED_FRAMING.zoom;

  const saving = useMutation({
    async mutationFn({ source, ...fields }: ThemeFields & { source: PickedImage }) {
      const crop = isPictureChanged ? calculateCropRect(source, framing) : null;
      await ownThemes.saveTheme({ ...fields, id, photoUri: source.uri, crop });
      await themeSelection.applyTheme(id, contactId);
    },
    onSuccess: (_result, { name }) => showToast({ message: `${name} is saved and applied` }),
  });
  const deletion = useMutation({
    mutationFn: () => ownThemes.deleteTheme(id),
    onSuccess: () => showToast({ message: "Theme deleted" }),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  const isFinished = saving.isSuccess || deletion.isSuccess;
  useDiscardGuard((formState.isDirty || isPictureChanged) && !isFinished);
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function choosePhoto() {
    const pickedPhoto = await pickThemePhoto(runtime);
    if (!pickedPhoto) return;
    setNewPhoto(pickedPhoto);
    setFraming(CENTERED_FRAMING);
  }

  async function confirmDeletion() {
    const message = "It will be removed from all your phones. This can’t be undone.";
    if (await confirm({ title: "Delete this theme?", message, confirmLabel: "Delete", isDestructive: true }))
      deletion.mutate();
  }

  const title = savedTheme ? "Edit theme" : "New theme";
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
          {savedTheme && (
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
          <Button
            label="Save and apply"
            isLoading={saving.isPending}
            onPress={handleSubmit((fields) => saving.mutate({ ...fields, source: photo }))}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Text variant="detail" color="muted" className="px-4 pb-2 text-center">
          Drag to move. Pinch to zoom.
        </Text>
        <LivePreview
          photo={photo}
          framing={framing}
          callStyle={{ textColor, buttonStyle }}
          onFramingChange={setFraming}
        />
        <View className="gap-3 px-4">
          <TextColorField control={control} />
          <ButtonStyleField control={control} />
          <FormField
            control={control}
            name="name"
            label="Name"
            placeholder="Name your theme"
            autoCapitalize="sentences"
            enterKeyHint="done"
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
