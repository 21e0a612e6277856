import { useState } from "react";
import { useController, useFieldArray, type Control } from "react-hook-form";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { EMAIL_LABELS, PHONE_LABELS, type ContactFormValues } from "@/lib/contacts/contact-form";

const LISTS = {
  phones: { title: "Phone", labels: PHONE_LABELS, keyboardType: "phone-pad" },
  emails: { title: "Email", labels: EMAIL_LABELS, keyboardType: "email-address" },
} as const;

/** The distance from the top of a field's label to its input, at the default font scale. */
const FIELD_OFFSET = 26;

interface LabeledListFieldProps {
  control: Control<ContactFormValues>;
  name: keyof typeof LISTS;
}

function LabeledRow({
  control,
  name,
  index,
  onRemove,
}: LabeledListFieldProps & { index: number; onRemove(): void }) {
  const { title, labels, keyboardType } = LISTS[name];
  const { value: label, onChange: setLabel } = useController({
    control,
    name: `${name}.${index}.label`,
  }).field;
  const [initialLabel] = useState(label);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const rowTitle = index === 0 ? title : `${title} ${index + 1}`;

  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <FormField
          control={control}
          name={`${name}.${index}.value`}
          label={rowTitle}
          keyboardType={keyboardType}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Pressable
          role="button"
          aria-label={`${rowTitle} label: ${label}`}
          hitSlop={{ top: 18, bottom: 12, left: 16, right: 4 }}
          onPress={() => setIsMenuOpen(true)}
          className="absolute right-0 top-0 max-w-[55%] flex-row items-center active:opacity-60"
        >
          <Text variant="detail" color="primary" numberOfLines={1} className="shrink font-semibold">
            {label}
          </Text>
          <Icon name="arrow-drop-down" size={18} color="primary" />
        </Pressable>
      </View>
      <View style={{ marginTop: FIELD_OFFSET * fontScale }}>
        <IconButton
          icon="remove-circle-outline"
          color="muted"
          label={`Remove ${rowTitle.toLowerCase()}`}
          onPress={onRemove}
          className="-mr-3"
        />
      </View>
      {isMenuOpen && (
        <MenuSheet
          title="Label"
          onClose={() => setIsMenuOpen(false)}
          items={[...new Set([...labels, initialLabel])].map((option) => ({
            title: option,
            isSelected: option === label,
            onPress: () => setLabel(option),
          }))}
        />
      )}
    </View>
  );
}

/** The numbers or the email addresses of the contact form. */
export function LabeledListField({ control, name }: LabeledListFieldProps) {
  const { fields, append, remove } = useFieldArray({ control, name });
  const { title, labels } = LISTS[name];
  const nextLabel = labels.find((label) => !fields.some((field) => field.label === label)) ?? "Other";
  return (
    <View className="gap-3">
      {fields.map((field, index) => (
        <LabeledRow
          key={field.id}
          control={control}
          name={name}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        variant="tinted"
        isCompact
        icon="add"
        label={`Add ${title.toLowerCase()}`}
        onPress={() =>
          append({ label: nextLabel, value: "" }, { focusName: `${name}.${fields.length}.value` })
        }
        className="self-start"
      />
    </View>
  );
}
