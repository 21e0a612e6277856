import { View } from "react-native";
import { useStore } from "zustand";

import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";

import { PictureBubble, PictureCard, PictureRow, PictureText } from "./parts";

export function WelcomePicture() {
  return (
    <>
      <PictureRow
        avatar={{ name: "Maya Alvarez" }}
        title="Maya Alvarez"
        subtitle="In your contacts"
        className="mr-6"
      />
      <PictureRow
        avatar={{ icon: "gpp-maybe", tone: "danger" }}
        title="Likely scam"
        subtitle="13 reports this week"
        trailing={<Icon name="block" color="danger" />}
        className="border-danger"
      />
      <PictureRow
        avatar={{ icon: "medical-services", tone: "success", shape: "square" }}
        title="Harbor Dental"
        subtitle="Verified business"
        trailing={<Icon name="verified" color="primary" size={20} />}
        className="ml-6"
      />
    </>
  );
}

function CallActionIcon({ isAnswer }: { isAnswer?: boolean }) {
  return (
    <View
      className={cn("h-12 w-12 items-center justify-center rounded-full", isAnswer ? "bg-answer" : "bg-end")}
    >
      <Icon name={isAnswer ? "call" : "call-end"} color="white" />
    </View>
  );
}

export function IncomingCallPicture() {
  return (
    <PictureCard className="mx-8 items-center rounded-3xl py-4">
      <Avatar icon="gpp-maybe" tone="danger" size={68} />
      <PictureText variant="title" className="pt-2">
        Likely scam
      </PictureText>
      <PictureText variant="detail" color="muted">
        Spam score 86
      </PictureText>
      <View className="flex-row gap-12 pt-4">
        <CallActionIcon />
        <CallActionIcon isAnswer />
      </View>
    </PictureCard>
  );
}

const REQUIRED_ROWS = [
  {
    permission: "phone",
    avatar: { icon: "call", tone: "success" },
    title: "Phone",
    subtitle: "Make and take calls",
  },
  {
    permission: "contacts",
    avatar: { icon: "people", tone: "primary" },
    title: "Contacts",
    subtitle: "See callers by name",
  },
  {
    permission: "callLog",
    avatar: { icon: "history", tone: "warning" },
    title: "Recent calls",
    subtitle: "Call back in one tap",
  },
] as const;

/** The required permissions that exist on this platform. Avatars fill the frame where only Contacts does. */
export function RequiredPicture() {
  const statuses = useStore(useRuntime().permissions.store);
  const rows = REQUIRED_ROWS.filter(({ permission }) => statuses[permission] !== "unavailable");
  return (
    <>
      {rows.length === 1 && (
        <PictureCard className="flex-row justify-evenly py-6">
          <Avatar name="Jonah Okafor" size={64} />
          <Avatar name="Maya Alvarez" size={64} />
          <Avatar name="Carmen Ortiz" size={64} />
        </PictureCard>
      )}
      {rows.map(({ permission, ...row }) => (
        <PictureRow key={permission} {...row} trailing={<Icon name="check-circle" color="success" />} />
      ))}
    </>
  );
}

export function NotificationsPicture() {
  return (
    <>
      <PictureRow
        avatar={{ name: "Jonah Okafor" }}
        title="Jonah Okafor"
        subtitle="Incoming call"
        trailing={<CallActionIcon isAnswer />}
      />
      <PictureRow
        avatar={{ icon: "call-missed", tone: "warning" }}
        title="Missed call"
        subtitle="Likely advertising"
        className="mx-3"
      />
      <PictureRow
        avatar={{ icon: "voicemail", tone: "primary" }}
        title="Voice message"
        subtitle="Priya Shah · 0:24"
        className="mx-6"
      />
    </>
  );
}

export function MessagesPicture() {
  return (
    <>
      <PictureBubble text="Your table is ready at 7." caption="2:14 PM" />
      <PictureBubble text="On my way!" caption="2:15 PM" isOutgoing />
      <PictureRow
        avatar={{ icon: "call", tone: "success" }}
        title="Maya’s Kitchen"
        subtitle="On a call · 00:42"
      />
    </>
  );
}
