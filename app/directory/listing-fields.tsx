import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { Keyboard } from "react-native";

import { MapView } from "@/app/maps/map-view";
import { PinPicker } from "@/app/maps/pin-picker";
import { MenuSheet } from "@/components/ui/menu-sheet";
import {
  CATEGORY_GROUP_NAMES,
  FALLBACK_CATEGORY,
  getCategoryDetails,
  listCategories,
} from "@/lib/directory/categories";
import type { ListingFormResult, ListingFormValues } from "@/lib/directory/edits";

import { PickerField } from "./picker-field";

const SELECTABLE_CATEGORIES = [...CATEGORY_GROUP_NAMES.flatMap(listCategories), FALLBACK_CATEGORY];

interface ListingFieldProps {
  control: Control<ListingFormValues, unknown, ListingFormResult>;
}

function usePicker() {
  const [isOpen, setIsOpen] = useState(false);
  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return { isOpen, openPicker, closePicker: () => setIsOpen(false) };
}

export function CategoryField({ control }: ListingFieldProps) {
  const { field, fieldState } = useController({ control, name: "category" });
  const { isOpen, openPicker, closePicker } = usePicker();
  const { label, icon } = getCategoryDetails(field.value || FALLBACK_CATEGORY);
  const items = SELECTABLE_CATEGORIES.map((category) => {
    const { label: title, ...appearance } = getCategoryDetails(category);
    return {
      title,
      ...appearance,
      isSelected: category === field.value,
      onPress: () => field.onChange(category),
    };
  });
  return (
    <>
      <PickerField
        label="Category"
        icon={icon}
        text={field.value ? label : "Choose a category"}
        isEmpty={!field.value}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      {isOpen && <MenuSheet title="Category" items={items} onClose={closePicker} />}
    </>
  );
}

export function PositionField({ control }: ListingFieldProps) {
  const { field, fieldState } = useController({ control, name: "position" });
  const { isOpen, openPicker, closePicker } = usePicker();
  const position = field.value;
  return (
    <>
      <PickerField
        label="Location"
        icon="place"
        text={position ? "Move the pin" : "Place the pin"}
        isEmpty={!position}
        error={fieldState.error?.message}
        preview={
          position && (
            <MapView label="Map showing the pin" focus={[position]} pin={position} className="h-32" />
          )
        }
        onPress={openPicker}
      />
      {isOpen && (
        <PinPicker
          initialPosition={position}
          onClose={closePicker}
          onPick={(pickedPosition) => {
            field.onChange(pickedPosition);
            closePicker();
          }}
        />
      )}
    </>
  );
}
