import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { gte } from "drizzle-orm";
import { useStore } from "zustand";

import { CallerAvatar } from "@/components/caller-avatar";
import { Avatar } from "@/components/ui/avatar";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useIdentifyCaller } from "@/hooks/use-caller";
import { useDialer } from "@/hooks/use-dialer";
import { CALL_LOG_QUERY_KEY } from "@/lib/call-log/call-log";
import { getStoredReputation } from "@/lib/call-log/entry";
import { callLogEntries } from "@/lib/call-log/tables";
import { getPrimaryPhone } from "@/lib/contacts/primary-phone";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount, formatDayAndTime, joinDetails } from "@/lib/text/format";
import { formatBirthday, listUpcomingBirthdays } from "@/lib/today/birthdays";
import { listCallsToReturn } from "@/lib/today/calls-to-return";
import { useUnheardCount } from "@/lib/voice-messages/use-unheard-count";

const LOOKBACK_DAYS = 3;
const MAX_ENTRY_COUNT = 500;
const MAX_ROW_COUNT = 3;

function useCallsToReturn(now: number) {
  const { callLog, lists, calls } = useRuntime();
  const identifyParty = useIdentifyCaller();
  const blockedNumbers = useStore(lists.store, (state) => state.blockedNumbers);
  const callsInProgress = useStore(calls.store, (state) => state.calls);
  const startTime = subDays(startOfDay(now), LOOKBACK_DAYS).getTime();
  const { data: entries = [] } = useQuery({
    queryKey: [CALL_LOG_QUERY_KEY, "since", startTime],
    queryFn: () => callLog.readEntries(gte(callLogEntries.startedAt, startTime), MAX_ENTRY_COUNT),
  });

  // The log counts a call as missed while it still rings.
  return listCallsToReturn(entries.filter((entry) => !callsInProgress.some(({ id }) => id === entry.id)))
    .map((call) => ({ ...call, caller: identifyParty(call.entry, getStoredReputation(call.entry)) }))
    .filter(({ caller }) => !caller.spam && !blockedNumbers.has(caller.number ?? ""));
}

/** Missed calls to return, birthdays and unheard voice messages. All but the last come from the phone alone. */
export function RemindersSection({ now }: { now: number }) {
  const navigation = useNavigation();
  const placeCall = useDialer();
  const contacts = useStore(useRuntime().addressBook.store, (state) => state.contacts);
  const callsToReturn = useCallsToReturn(now);
  const birthdays = listUpcomingBirthdays(contacts, now).slice(0, MAX_ROW_COUNT);
  const unheardCount = useUnheardCount();
  if (callsToReturn.length + birthdays.length + unheardCount === 0) return null;

  function renderCallButton(name: string, dialString: string) {
    return (
      <IconButton icon="call" label={`Call ${name}`} color="primary" onPress={() => placeCall(dialString)} />
    );
  }

  return (
    <CardSection title="For you">
      {callsToReturn.slice(0, MAX_ROW_COUNT).map(({ entry, caller, missedCount }) => (
        <ListRow
          key={entry.id}
          className="-ml-1 bg-surface"
          leading={<CallerAvatar caller={caller} size={36} />}
          title={caller.title}
          subtitlePrefix={<Icon name="call-missed" size={15} color="danger" />}
          subtitle={joinDetails(
            missedCount > 1 ? `Missed ${missedCount} times` : "Missed",
            formatDayAndTime(entry.startedAt),
          )}
          action={renderCallButton(caller.title, entry.dialString)}
          onPress={() => navigation.navigate("NumberDetail", { dialString: entry.dialString })}
        />
      ))}
      {callsToReturn.length > MAX_ROW_COUNT && (
        <CardRow
          icon="history"
          tone="muted"
          title={`${callsToReturn.length - MAX_ROW_COUNT} more to call back`}
          onPress={() => navigation.navigate("Tabs", { screen: "Recents" })}
        />
      )}
      {birthdays.map((birthday) => {
        const { id, name, photoUri } = birthday.contact;
        const phone = getPrimaryPhone(birthday.contact);
        return (
          <ListRow
            key={id}
            className="-ml-1 bg-surface"
            leading={<Avatar name={name} photoUri={photoUri} size={36} />}
            title={name}
            subtitlePrefix={<Icon name="cake" size={15} color="warning" />}
            subtitle={formatBirthday(birthday)}
            action={phone && renderCallButton(name, phone.number)}
            onPress={() => navigation.navigate("ContactDetail", { contactId: id })}
          />
        );
      })}
      {unheardCount > 0 && (
        <CardRow
          icon="voicemail"
          title={formatCount(unheardCount, "new voice message")}
          onPress={() => navigation.navigate("VoiceMessages")}
        />
      )}
    </CardSection>
  );
}
