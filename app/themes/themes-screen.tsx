import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { RouteProps } from "@/app/navigation/area";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import { useRuntime } from "@/lib/runtime/context";
import { BUILT_IN_THEMES } from "@/lib/themes/built-in-themes.generated";
import { useCallTheme, useContactTheme } from "@/lib/themes/use-call-theme";
import { OWN_COLLECTION, useThemes } from "@/lib/themes/use-themes";

import { NoOwnThemes } from "./no-own-themes";
import { ThemePreview } from "./theme-preview";
import { ThemeTile } from "./theme-tile";

const ALL_COLLECTIONS = "All";
const COLLECTIONS = [
  ALL_COLLECTIONS,
  OWN_COLLECTION,
  ...new Set(BUILT_IN_THEMES.map((theme) => theme.collection)),
];

export function ThemesScreen({ navigation, route }: RouteProps<"Themes">) {
  const contactId = route.params?.contactId;
  const { addressBook, services, today } = useRuntime();
  const runAction = useAction();
  const contact = useStore(addressBook.store, (state) => state.contacts.find(({ id }) => id === contactId));
  const contactTheme = useContactTheme(contactId);
  const themeInUse = useCallTheme(contactId);
  const [collection, setCollection] = useState(ALL_COLLECTIONS);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const sync = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, "themes"],
    queryFn: () => today.ownThemes.syncThemes().then(() => null),
  });

  const allThemes = useThemes();
  const themes = allThemes.filter(
    (theme) => collection === ALL_COLLECTIONS || theme.collection === collection,
  );
  const selected = allThemes.find(({ id }) => id === selectedId) ?? themeInUse;
  const isApplied = selected.id === (contactId ? contactTheme?.id : themeInUse.id);

  function openEditor(themeId?: string) {
    setSelectedId(null);
    navigation.navigate("ThemeEditor", { themeId, contactId });
  }

  function applySelected() {
    setIsPreviewOpen(false);
    const message = contact
      ? `${selected.name} will show when ${contact.name} calls`
      : `${selected.name} is now your call theme`;
    runAction(today.themeSelection.applyTheme(selected.id, contactId), { message });
  }

  function stepSelection(offset: number) {
    const index = themes.findIndex(({ id }) => id === selected.id);
    setSelectedId(themes.at((index + offset) % themes.length)?.id ?? null);
  }

  const footer = themes.length > 0 && (
    <View className="flex-row items-center gap-2">
      {selected.collection === OWN_COLLECTION && (
        <IconButton
          icon="edit"
          label={`Edit ${selected.name}`}
          color="primary"
          className="h-[52px] w-[52px] rounded-2xl bg-primary-tint"
          onPress={() => openEditor(selected.id)}
        />
      )}
      <Button
        label="Preview"
        variant="tinted"
        className="flex-1 px-2"
        onPress={() => setIsPreviewOpen(true)}
      />
      {isApplied ? (
        <View className="min-h-[52px] flex-1 flex-row items-center justify-center gap-1.5 rounded-2xl bg-success-tint px-2">
          <Icon name="check" size={20} color="success" />
          <Text variant="label" color="success" className="shrink font-semibold">
            In use
          </Text>
        </View>
      ) : (
        <Button
          label="Apply"
          accessibilityLabel={`Apply ${selected.name}`}
          className="flex-1 px-2"
          onPress={applySelected}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={contact ? `Theme for ${contact.name}` : "Call themes"}
      actions={<Button label="Create" icon="add" variant="plain" isCompact onPress={() => openEditor()} />}
      footer={footer}
    >
      <ChipRow>
        {COLLECTIONS.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === collection}
            onPress={() => setCollection(name)}
          />
        ))}
      </ChipRow>
      {!services.capabilities.controlsCellularCalls && (
        <Banner
          icon="info-outline"
          tone="primary"
          className="my-1.5"
          message="On this phone, themes show only on calls that Ringwell carries, such as Wi-Fi calls."
        />
      )}
      {contactId && contactTheme && (
        <Banner
          icon="person"
          tone="primary"
          className="my-1.5"
          message={`This contact’s calls show ${contactTheme.name}.`}
          action={{
            label: "Reset",
            onPress: () => runAction(today.themeSelection.clearContactTheme(contactId)),
          }}
        />
      )}
      {themes.length === 0 ? (
        <NoOwnThemes sync={sync} onCreate={() => openEditor()} />
      ) : (
        <FlashList
          key={collection}
          data={themes}
          numColumns={3}
          refreshing={collection === OWN_COLLECTION && sync.isRefetching}
          onRefresh={collection === OWN_COLLECTION ? () => void sync.refetch() : undefined}
          keyExtractor={(theme) => theme.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 10, paddingTop: 6 }}
          renderItem={({ item: theme }) => (
            <ThemeTile
              theme={theme}
              isSelected={theme.id === selected.id}
              isInUse={theme.id === themeInUse.id}
              onPress={() => (theme.id === selected.id ? setIsPreviewOpen(true) : setSelectedId(theme.id))}
            />
          )}
        />
      )}
      {isPreviewOpen && (
        <ThemePreview
          theme={selected}
          contact={contact}
          onStep={stepSelection}
          onApply={applySelected}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Screen>
  );
}
