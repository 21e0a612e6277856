import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RadioRow, SwitchRow } from "@/components/ui/card-row";
import { Dialog } from "@/components/ui/dialog";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { DISCARD_DIALOG } from "@/hooks/use-discard-guard";
import { useUser } from "@/hooks/use-user";
import { getErrorMessage } from "@/lib/api/error-message";
import { getReportConfirmation } from "@/lib/reports/confirmations";
import { MAX_NOTE_LENGTH, reportFormSchema, type ReportForm } from "@/lib/reports/report-form";
import { SPAM_CATEGORIES, SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";

interface ReportSheetProps {
  number: string;
  formattedNumber: string;
  onClose(): void;
}

export function ReportSheet({ number, formattedNumber, onClose }: ReportSheetProps) {
  const { reports, lists } = useRuntime();
  const user = useUser();
  const showToast = useToast();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const earlierReport = reports.store.getState().reports.find((report) => report.number === number);
  const { control, handleSubmit, setError, formState } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      category: earlierReport?.category,
      note: earlierReport?.note ?? "",
      blocksNumber: false,
    },
  });
  const note = useWatch({ control, name: "note" });
  const errorMessage = formState.errors.category?.message ?? formState.errors.root?.message;

  async function submitReport({ blocksNumber, ...report }: ReportForm): Promise<void> {
    try {
      await reports.reportNumber({ number, ...report });
      if (blocksNumber) await lists.addNumbers("blockedNumbers", [number]);
    } catch (error) {
      return setError("root", { message: getErrorMessage(error) });
    }
    onClose();
    showToast({ message: getReportConfirmation(user !== null) });
  }

  const footer = (
    <>
      {errorMessage && (
        <Text role="alert" variant="detail" color="danger">
          {errorMessage}
        </Text>
      )}
      <Button
        label="Send report"
        tone="danger"
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(submitReport)}
      />
    </>
  );

  return (
    <Sheet
      title="Report spam"
      subtitle={formattedNumber}
      footer={footer}
      onClose={formState.dirtyFields.note ? () => setIsConfirmingClose(true) : onClose}
    >
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <View role="radiogroup" aria-label="Kind of spam">
            {SPAM_CATEGORIES.map((category) => {
              const { label, description, icon, tone } = SPAM_CATEGORY_DETAILS[category];
              return (
                <RadioRow
                  key={category}
                  title={label}
                  subtitle={description}
                  icon={icon}
                  tone={tone}
                  isSelected={field.value === category}
                  onPress={() => field.onChange(category)}
                />
              );
            })}
          </View>
        )}
      />
      <View className="px-4 pt-2">
        <FormField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="What did they want?"
          multiline
          hint={`Only moderators see it · ${note.length}/${MAX_NOTE_LENGTH}`}
        />
      </View>
      <Controller
        control={control}
        name="blocksNumber"
        render={({ field }) => (
          <SwitchRow title="Also block this number" isOn={field.value} onChange={field.onChange} />
        )}
      />
      {isConfirmingClose && (
        <Dialog
          {...DISCARD_DIALOG}
          onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirmingClose(false))}
        />
      )}
    </Sheet>
  );
}
