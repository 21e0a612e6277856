import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { RouteParams } from "@/app/navigation/area";
import { useToast } from "@/components/ui/toast";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { getErrorMessage } from "@/lib/api/error-message";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";
import type { PickedImage } from "@/lib/services/files";
import { calculateCropRect, CENTERED_FRAMING } from "@/lib/themes/crop";
import { THEME_IMAGE_SIZE } from "@/lib/themes/image-size";
import { pickThemePhoto } from "@/lib/themes/pick-photo";
import { TEXT_COLORS, themeFormSchema, type ThemeFields } from "@/lib/themes/theme-form";
import { useThemes } from "@/lib/themes/use-themes";

const DEFAULT_FIELDS: ThemeFields = { name: "", textColor: TEXT_COLORS[0].value, buttonStyle: "round" };

/** The editor's draft, and its save and deletion. The screen closes when either succeeds. */
export function useThemeEditor({ themeId, contactId }: RouteParams["ThemeEditor"]) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { ownThemes, themeSelection } = runtime.today;
  const { themeFiles, device } = runtime.services;
  const showToast = useToast();
  const themes = useThemes();
  const [savedTheme] = useState(() => themes.find(({ id }) => id === themeId));
  // A retry sends the same ID, so it cannot create a second theme.
  const [id] = useState(() => themeId ?? device.generateUuid());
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

  // The picker's copy of the photo still has its location metadata.
  useEffect(() => {
    if (newPhoto) return () => runInBackground(themeFiles.deleteTemporaryFile(newPhoto.uri));
  }, [themeFiles, newPhoto]);

  async function choosePhoto() {
    const pickedPhoto = await pickThemePhoto(runtime);
    if (!pickedPhoto) return;
    setNewPhoto(pickedPhoto);
    setFraming(CENTERED_FRAMING);
  }

  return {
    isNew: !savedTheme,
    photo,
    choosePhoto,
    framing,
    setFraming,
    control,
    callStyle: { textColor, buttonStyle },
    saving,
    submitDraft: handleSubmit((fields) => photo && saving.mutate({ ...fields, source: photo })),
    deletion,
  };
}
