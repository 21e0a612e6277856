import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import {
  BIRTHDAY_LABEL,
  formatAddress,
  type ContactRecord,
  type LabeledDate,
} from "@/lib/contacts/contact-record";
import { useRuntime } from "@/lib/runtime/context";

/** Any leap year, so that February 29 exists. */
const LEAP_YEAR = 2000;

function formatDate({ year, month, day }: LabeledDate): string {
  const options = { month: "long", day: "numeric", year: year === null ? undefined : "numeric" } as const;
  return new Date(year ?? LEAP_YEAR, month - 1, day).toLocaleDateString(undefined, options);
}

/** A contact's link can come from a file, so any scheme but HTTP is treated as part of a host name. */
function createWebUrl(url: string): string {
  return /^https?:\/\//i.test(url) ? url : `https://${url}`;
}

/** Everything that is stored about a contact, apart from its name and numbers. */
export function ContactInfoSection({ record }: { record: ContactRecord }) {
  const { device } = useRuntime().services;
  const runAction = useAction();
  const openUrl = (url: string) => runAction(device.openUrl(url));

  const rows = [
    ...record.emails.map(({ label, value }) => ({
      icon: "mail" as const,
      title: value,
      subtitle: label,
      onPress: () => openUrl(`mailto:${value.split("@").map(encodeURIComponent).join("@")}`),
    })),
    ...record.urls.map(({ label, value }) => ({
      icon: "link" as const,
      title: value,
      subtitle: label,
      onPress: () => openUrl(createWebUrl(value)),
    })),
    ...record.addresses.map((address) => ({
      icon: "place" as const,
      title: formatAddress(address),
      subtitle: address.label,
      onPress: () => runAction(device.writeClipboard(formatAddress(address)), { message: "Address copied" }),
    })),
    ...record.dates.map((date) => ({
      icon: date.label === BIRTHDAY_LABEL ? ("cake" as const) : ("event" as const),
      title: formatDate(date),
      subtitle: date.label,
    })),
    ...record.relations.map(({ label, value }) => ({
      icon: "people" as const,
      title: value,
      subtitle: label,
    })),
    { icon: "face" as const, title: record.nickname, subtitle: "Nickname" },
    { icon: "notes" as const, title: record.note, subtitle: "Note" },
  ].filter(({ title }) => title !== "");

  if (rows.length === 0) return null;
  return (
    <CardSection title="Details">
      {rows.map((row, index) => (
        <CardRow key={index} tone="muted" trailing={null} {...row} />
      ))}
    </CardSection>
  );
}
