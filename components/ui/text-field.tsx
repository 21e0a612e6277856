import { useState, type Ref } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";

import { cn } from "@/lib/styles/cn";

import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, className, onBlur, onFocus, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <Text variant="detail" color="muted" className="font-medium">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={cn(
          "min-h-[52px] rounded-xl border border-border bg-surface px-4 py-3 text-[17px] text-foreground placeholder:text-muted",
          isFocused && "border-primary",
          error && "border-danger",
          className,
        )}
        {...inputProps}
      />
      {error || hint ? (
        <Text role={error ? "alert" : undefined} variant="detail" color={error ? "danger" : "muted"}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, "value" | "error"> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
