import { useIsFocused, useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useUnheardCount } from "@/lib/voice-messages/use-unheard-count";

const HEADER_CLASSES = "min-h-[60px] flex-row items-center gap-1 px-2";

export function VoiceMessagesButton() {
  const navigation = useNavigation();
  const unheardCount = useUnheardCount();
  return (
    <View>
      <IconButton
        icon="voicemail"
        label={unheardCount > 0 ? `Voice messages, ${unheardCount} unheard` : "Voice messages"}
        onPress={() => navigation.navigate("VoiceMessages")}
      />
      {unheardCount > 0 && <View className="absolute right-2 top-2.5 h-2.5 w-2.5 rounded-full bg-danger" />}
    </View>
  );
}

interface SearchHeaderProps {
  text: string;
  onChange(text: string): void;
  onClose(): void;
}

export function SearchHeader({ text, onChange, onClose }: SearchHeaderProps) {
  useBackHandler(useIsFocused(), onClose);
  return (
    <View className={HEADER_CLASSES}>
      <IconButton icon="arrow-back" label="Close search" onPress={onClose} />
      <SearchField
        label="Search calls"
        value={text}
        onChange={onChange}
        autoFocus
        className="ml-0 mr-2 flex-1"
      />
    </View>
  );
}

interface SelectionHeaderProps {
  selectedCount: number;
  onDelete(): void;
  onClose(): void;
}

export function SelectionHeader({ selectedCount, onDelete, onClose }: SelectionHeaderProps) {
  useBackHandler(useIsFocused(), onClose);
  return (
    <View className={HEADER_CLASSES}>
      <IconButton icon="close" label="Cancel selection" onPress={onClose} />
      <Text role="heading" variant="label" className="flex-1 font-semibold" maxFontSizeMultiplier={1.5}>
        {selectedCount} selected
      </Text>
      <IconButton icon="delete" label="Delete selected" color="danger" onPress={onDelete} />
    </View>
  );
}
