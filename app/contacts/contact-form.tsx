import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { FormField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { createContactFormSchema, type ContactFormValues } from "@/lib/contacts/contact-form";
import type { ContactRecord } from "@/lib/contacts/contact-record";
import { useRuntime } from "@/lib/runtime/context";

import { KindSwitch } from "./kind-switch";
import { LabeledListField } from "./labeled-list-field";
import { PhotoField } from "./photo-field";

interface ContactFormProps {
  title: string;
  stored: ContactRecord;
  initialValues: ContactFormValues;
  /** Resolves to the contact's ID. */
  saveContact(values: ContactFormValues): Promise<string>;
  onSaved(contactId: string): void;
}

export function ContactForm({ title, stored, initialValues, saveContact, onSaved }: ContactFormProps) {
  const { supportsNotes } = useRuntime().services.contacts;
  const { control, handleSubmit, formState } = useForm<ContactFormValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createContactFormSchema(stored)),
  });
  const { value: isBusiness, onChange: setIsBusiness } = useController({ control, name: "isBusiness" }).field;
  const { value: photoUri, onChange: setPhotoUri } = useController({ control, name: "photoUri" }).field;
  const hasPersonName = useWatch({ control, name: ["givenName", "familyName"] }).some(Boolean);
  const showsPersonName =
    !isBusiness || hasPersonName || initialValues.givenName + initialValues.familyName !== "";
  const save = useMutation({ mutationFn: saveContact });

  // The screen closes in an effect, once the guard has seen that nothing is unsaved.
  useDiscardGuard(formState.isDirty && !save.isSuccess);
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.data !== undefined) handleSaved(save.data);
  }, [save.data]);

  const footer = (
    <>
      {save.isError && (
        <Banner
          icon="error-outline"
          tone="danger"
          message="The phone couldn’t save this contact. Try again."
          className="mx-0"
        />
      )}
      <Button
        label="Save"
        isLoading={save.isPending}
        onPress={handleSubmit((values) => save.mutate(values))}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScreenScrollView>
        <PhotoField photoUri={photoUri} isBusiness={isBusiness} onChange={setPhotoUri} />
        <View className="items-center pb-3">
          <KindSwitch isBusiness={isBusiness} onChange={setIsBusiness} />
        </View>
        <View className="gap-4 px-4">
          {showsPersonName && (
            <>
              <FormField
                control={control}
                name="givenName"
                label="First name"
                autoCapitalize="words"
                autoCorrect={false}
              />
              <FormField
                control={control}
                name="familyName"
                label="Last name"
                autoCapitalize="words"
                autoCorrect={false}
              />
            </>
          )}
          <FormField
            control={control}
            name="company"
            label={isBusiness ? "Business name" : "Company"}
            autoCapitalize="words"
          />
          <LabeledListField control={control} name="phones" />
          <LabeledListField control={control} name="emails" />
          {supportsNotes && (
            <FormField control={control} name="note" label="Note" multiline className="min-h-24" />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
