import { FlashList } from "@shopify/flash-list";
import { useState } from "react";

import { CardRow } from "@/components/ui/card-row";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import packages from "@/lib/account/licenses.generated.json";

export function LicensesScreen() {
  const [selected, setSelected] = useState<(typeof packages)[number] | null>(null);
  return (
    <Screen title="Open-source licenses">
      <FlashList
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <CardRow title={item.name} subtitle={item.license} onPress={() => setSelected(item)} />
        )}
      />
      {selected && (
        <Sheet title={selected.name} subtitle={selected.license} onClose={() => setSelected(null)}>
          <Text variant="detail" className="px-4 pb-2" selectable>
            {selected.paragraphs.join("\n\n")}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
