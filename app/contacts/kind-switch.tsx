import { Chip, ChipRow } from "@/components/ui/chip";

interface KindSwitchProps {
  isBusiness: boolean;
  onChange(isBusiness: boolean): void;
}

export function KindSwitch({ isBusiness, onChange }: KindSwitchProps) {
  return (
    <ChipRow>
      <Chip icon="person" label="Personal" isSelected={!isBusiness} onPress={() => onChange(false)} />
      <Chip icon="storefront" label="Business" isSelected={isBusiness} onPress={() => onChange(true)} />
    </ChipRow>
  );
}
