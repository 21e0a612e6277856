import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { ImportSample, ImportSummary } from "@/components/file-import";
import { SkippedItems, type ReasonText } from "@/components/skipped-items";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/card-row";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { useToast } from "@/components/ui/toast";
import { useAction } from "@/hooks/use-action";
import type { ImportPreview, SkippedRow, SkipReason } from "@/lib/block-list-files/import-preview";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { formatEntryCounts } from "@/lib/screening/entry-counts";
import { formatCount } from "@/lib/text/format";

export const IMPORT_TITLE = "Import block list";
const CHOOSE_FILE_LABEL = "Choose another file";

const REASON_TEXTS: Record<SkipReason, ReasonText> = {
  missing: { title: "No number in the row" },
  invalid: { title: "Not a full phone number", subtitle: "Too short, too long or not a number" },
  homeCountry: { title: "Prefix too short", subtitle: "It would block every number in your country" },
  emergency: { title: "Emergency number", subtitle: "Never blocked" },
  rounded: { title: "Rounded by a spreadsheet", subtitle: "Format the column as text and save again" },
  unsupported: { title: "Prefix or short code", subtitle: "iPhone can block only full numbers" },
  duplicate: { title: "Repeated in the file" },
  alreadyBlocked: { title: "Already blocked" },
  allowed: { title: "On your allow list" },
  contact: { title: "In your contacts" },
};

interface ImportPreviewScreenProps {
  fileName: string;
  preview: ImportPreview;
  columnPicker: ReactNode;
  onChooseFile(): void;
}

export function ImportPreviewScreen({
  fileName,
  preview,
  columnPicker,
  onChooseFile,
}: ImportPreviewScreenProps) {
  const navigation = useNavigation();
  const { lists, services } = useRuntime();
  const showToast = useToast();
  const runAction = useAction();
  const { prefixes, numbersWithoutPlus, skippedRows } = preview;
  // Where most rows lack the plus sign, a spreadsheet removed it. A few such rows are more likely typos.
  const [addsPlus, setAddsPlus] = useState(numbersWithoutPlus.length > preview.numbers.length);
  const numbers = addsPlus ? [...preview.numbers, ...numbersWithoutPlus] : preview.numbers;
  const countText = formatEntryCounts(numbers.length, prefixes.length);

  async function removeEntries() {
    await lists.removeNumbers("blockedNumbers", numbers);
    await lists.removeNumbers("blockedPrefixes", prefixes);
  }

  const save = useMutation({
    async mutationFn() {
      await lists.addNumbers("blockedNumbers", numbers);
      await lists.addNumbers("blockedPrefixes", prefixes);
    },
    onSuccess() {
      showToast({
        message: `${countText} blocked`,
        action: { label: "Undo", onPress: () => runAction(removeEntries()) },
      });
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: () => showToast({ message: "The list couldn’t be saved. Try again." }),
  });

  const footer = countText ? (
    <Button label={`Block ${countText}`} isLoading={save.isPending} onPress={() => save.mutate()} />
  ) : (
    <Button label={CHOOSE_FILE_LABEL} onPress={onChooseFile} />
  );

  return (
    <Screen title={IMPORT_TITLE} footer={footer}>
      <ScreenScrollView>
        <ImportSummary
          icon="block"
          title={countText ? `${countText} to block` : "Nothing to block"}
          detail={fileName}
        />
        {columnPicker}
        {numbersWithoutPlus.length > 0 && (
          <CardSection>
            <SwitchRow
              title={`Include ${formatCount(numbersWithoutPlus.length, "foreign number")}`}
              subtitle={`Written without a + sign, like ${numbersWithoutPlus[0]?.slice(1)}`}
              isOn={addsPlus}
              onChange={setAddsPlus}
            />
          </CardSection>
        )}
        <SkippedItems
          items={skippedRows}
          reasonTexts={REASON_TEXTS}
          describeItem={({ rowNumber, text }: SkippedRow) => ({ position: `Row ${rowNumber}`, text })}
        />
        <ImportSample
          title="Prefixes to block"
          items={prefixes}
          describeItem={(prefix) => ({ title: `Starts with ${prefix}` })}
        />
        <ImportSample
          title="Numbers to block"
          items={numbers}
          describeItem={(number) => ({ title: formatNumber(number, services.config.homeRegion) })}
        />
        {countText !== "" && (
          <Button variant="plain" label={CHOOSE_FILE_LABEL} className="mx-4 mt-3" onPress={onChooseFile} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
