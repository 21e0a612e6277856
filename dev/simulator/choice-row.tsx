import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";

interface ChoiceRowProps<Value extends string> {
  title?: string;
  values: readonly Value[];
  selectedValue?: string;
  onSelect(value: NoInfer<Value>): void;
}

export function ChoiceRow<Value extends string>({
  title,
  values,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>) {
  return (
    <View className="gap-2 p-3">
      {title && (
        <Text variant="detail" color="muted">
          {title}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}
