import { Banner } from "@/components/ui/banner";

export function SpoofingNotice({ name }: { name: string }) {
  return (
    <Banner
      icon="gpp-maybe"
      className="mt-3"
      message={`Possibly spoofed. This number belongs to ${name}, but callers may be faking it. If it calls you, hang up and call back.`}
    />
  );
}
