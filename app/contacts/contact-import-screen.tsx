import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ImportErrorState, ImportProgress, ImportSample, ImportSummary } from "@/components/file-import";
import { SkippedItems, type ReasonText } from "@/components/skipped-items";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { getDisplayName } from "@/lib/contacts/contact-record";
import {
  previewContactImport,
  type ContactImportPreview,
  type SkippedCard,
} from "@/lib/contacts/vcard/import-preview";
import type { Card } from "@/lib/contacts/vcard/read-card";
import { importCards, type ImportResult } from "@/lib/contacts/vcard/transfer";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount } from "@/lib/text/format";

import { AddressBookGate } from "./address-book-gate";

const TITLE = "Import contacts";

const REASON_TEXTS: Record<SkippedCard["reason"], ReasonText> = {
  duplicate: { title: "Already in your contacts", subtitle: "Same name and numbers" },
  empty: { title: "Empty", subtitle: "No name, number or email" },
  incomplete: { title: "Cut off", subtitle: "The file ends in the middle of the contact" },
  malformed: { title: "Damaged", subtitle: "Has a line that isn’t vCard" },
  notUtf8: { title: "Unreadable letters", subtitle: "Save the file as UTF-8 and import it again" },
};

function PreviewContent({ fileName, cards, skippedCards }: ContactImportPreview & { fileName: string }) {
  const { supportsNotes } = useRuntime().services.contacts;
  const title = cards.length > 0 ? `${formatCount(cards.length, "contact")} to add` : "Nothing to add";
  return (
    <ScreenScrollView>
      <ImportSummary icon="contact-page" title={title} detail={fileName} />
      {!supportsNotes && cards.some(({ record }) => record.note !== "") && (
        <Banner
          icon="info"
          message="This phone doesn’t let apps save contact notes, so they are left out."
          className="mt-3"
        />
      )}
      <SkippedItems
        items={skippedCards}
        reasonTexts={REASON_TEXTS}
        describeItem={({ cardNumber, name }: SkippedCard) => ({
          position: `Contact ${cardNumber}`,
          text: name ?? "",
        })}
      />
      <ImportSample
        title="To add"
        items={cards}
        describeItem={({ record }) => ({
          title: getDisplayName(record),
          subtitle: record.phones[0]?.value ?? "No number",
        })}
      />
    </ScreenScrollView>
  );
}

function ResultContent({ businessChoices, failedNames, namesWithoutPhoto }: ImportResult) {
  const title = `${formatCount(Object.keys(businessChoices).length, "contact")} added`;
  if (failedNames.length + namesWithoutPhoto.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        tone="success"
        title={title}
        message="You’ll see their names when they call."
      />
    );
  }
  const detail =
    failedNames.length > 0 ? "Import the file again to retry the rest." : "Some photos couldn’t be read.";
  return (
    <ScreenScrollView>
      <ImportSummary icon="contact-page" title={title} detail={detail} />
      <ImportSample
        title="Couldn’t be saved"
        items={failedNames}
        describeItem={(name) => ({ title: name })}
      />
      <ImportSample
        title="Added without a photo"
        items={namesWithoutPhoto}
        describeItem={(name) => ({ title: name })}
      />
    </ScreenScrollView>
  );
}

export function ContactImportScreen() {
  const navigation = useNavigation();
  const { services, addressBook, contacts } = useRuntime();
  const [fraction, setFraction] = useState(0);

  const preview = useMutation({
    async mutationFn() {
      setFraction(0);
      const file = await services.files.pickFile();
      return (
        file && {
          fileName: file.name,
          ...(await previewContactImport(file, addressBook.store.getState().contacts, setFraction)),
        }
      );
    },
  });
  const save = useMutation({
    async mutationFn(cards: Card[]) {
      setFraction(0);
      const result = await importCards(services.contacts, cards, setFraction);
      await contacts.saveBusinessChoices(result.businessChoices);
      return result;
    },
  });
  const chooseFile = () => preview.mutate();

  if (save.data) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <ResultContent {...save.data} />
      </Screen>
    );
  }
  if (save.isPending || preview.isPending) {
    return (
      <Screen title={TITLE}>
        <ImportProgress title={save.isPending ? "Adding contacts" : "Reading the file"} fraction={fraction} />
      </Screen>
    );
  }
  if (preview.data) {
    const { cards } = preview.data;
    const footer = (
      <>
        {cards.length > 0 && (
          <Button label={`Add ${formatCount(cards.length, "contact")}`} onPress={() => save.mutate(cards)} />
        )}
        <Button variant="plain" label="Choose another file" onPress={chooseFile} />
      </>
    );
    return (
      <Screen title={TITLE} footer={footer}>
        <PreviewContent {...preview.data} />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      <AddressBookGate>
        {preview.isError ? (
          <ImportErrorState error={preview.error} onChooseFile={chooseFile} />
        ) : (
          <EmptyState
            icon="contact-page"
            title="Bring your contacts"
            message="Choose a vCard (.vcf) file from another phone, Google or iCloud. You’ll see what’s in it before anything is added."
            action={{ label: "Choose a file", onPress: chooseFile }}
          />
        )}
      </AddressBookGate>
    </Screen>
  );
}
