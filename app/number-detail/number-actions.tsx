import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionTile, ActionTileRow } from "@/components/ui/action-tile";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { useAction } from "@/hooks/use-action";
import { useDialer } from "@/hooks/use-dialer";
import { useNumberLists } from "@/hooks/use-number-lists";
import { useUser } from "@/hooks/use-user";
import type { Caller } from "@/lib/callers/caller";
import { convertToDialString } from "@/lib/keypad/dial-text";
import { isEmergencyNumber, parseNumber } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { ReportSheet } from "./report-sheet";

export function NumberActionTiles({ caller }: { caller: Caller }) {
  const { dialString, number, formattedNumber, contactMatch } = caller;
  const { homeRegion } = useRuntime().services.config;
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const user = useUser();
  const { isBlocked, blockNumber, unblockNumber } = useNumberLists(dialString);
  const [isReporting, setIsReporting] = useState(false);

  const canReport = parseNumber(dialString, homeRegion)?.isValid() && number !== user?.authSubject;
  const canBlock = !isEmergencyNumber(dialString) && !/[*#]/.test(number ?? dialString);
  return (
    <ActionTileRow>
      <ActionTile icon="call" label="Call" onPress={() => dialNumber(dialString)} />
      {contactMatch ? (
        <ActionTile
          icon="person"
          label="Contact"
          onPress={() => navigation.navigate("ContactDetail", { contactId: contactMatch.contact.id })}
        />
      ) : (
        <ActionTile
          icon="person-add"
          label="Save"
          onPress={() =>
            navigation.navigate("ContactEdit", {
              number: formattedNumber,
              name: caller.business?.name,
              isBusiness: caller.business !== null,
            })
          }
        />
      )}
      {canReport && (
        <ActionTile icon="flag" label="Report" tone="danger" onPress={() => setIsReporting(true)} />
      )}
      {canBlock && !isBlocked && (
        <ActionTile icon="block" label="Block" tone="danger" onPress={blockNumber} />
      )}
      {isBlocked && <ActionTile icon="lock-open" label="Unblock" onPress={unblockNumber} />}
      {isReporting && number && (
        <ReportSheet
          number={number}
          formattedNumber={formattedNumber}
          onClose={() => setIsReporting(false)}
        />
      )}
    </ActionTileRow>
  );
}

export function NumberMenuButton({ caller }: { caller: Caller }) {
  const { dialString, number, formattedNumber, contactMatch } = caller;
  const { services, keypad } = useRuntime();
  const navigation = useNavigation();
  const runAction = useAction();
  const { isAllowed, allowNumber, stopAllowingNumber } = useNumberLists(dialString);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="more-vert" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={caller.title}
          onClose={() => setIsOpen(false)}
          items={[
            number !== null && {
              icon: "videocam",
              title: "Video call",
              onPress: () => navigation.navigate("VideoPreview", { number }),
            },
            number !== null && {
              icon: "voicemail",
              title: "Send a voice message",
              onPress: () => navigation.navigate("VoiceMessageCompose", { number }),
            },
            {
              icon: "content-copy",
              title: "Copy number",
              onPress: () =>
                runAction(services.device.writeClipboard(formattedNumber), { message: "Number copied" }),
            },
            {
              icon: "dialpad",
              title: "Edit before calling",
              onPress: () => keypad.openKeypad(convertToDialString(dialString)),
            },
            !contactMatch && {
              icon: "group-add",
              title: "Add to an existing contact",
              onPress: () => navigation.navigate("AddToContact", { number: formattedNumber }),
            },
            !contactMatch &&
              !isAllowed && {
                icon: "verified-user",
                tone: "success",
                title: "Always allow",
                onPress: allowNumber,
              },
            isAllowed && {
              icon: "remove-moderator",
              tone: "muted",
              title: "Stop always allowing",
              onPress: stopAllowingNumber,
            },
          ]}
        />
      )}
    </>
  );
}
