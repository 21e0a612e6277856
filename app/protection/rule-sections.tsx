import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { ThresholdRow } from "@/components/threshold-row";
import { CardSection } from "@/components/ui/card";
import { CardRow, SwitchRow } from "@/components/ui/card-row";
import { useAction } from "@/hooks/use-action";
import { SPAM_CATEGORIES, SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";
import { formatCount } from "@/lib/text/format";

import { ActionRow } from "./action-row";

const CALLER_RULES = [
  { setting: "hiddenAction", title: "Hidden numbers", icon: "visibility-off" },
  { setting: "internationalAction", title: "International numbers", icon: "public" },
  { setting: "notInContactsAction", title: "Everyone outside contacts", icon: "person-off" },
] as const;

/** On iOS the system screens calls from a list, which can only label or block whole numbers. */
export function RuleSections() {
  const { screeningSettings, lists, services } = useRuntime();
  const settings = useStore(screeningSettings);
  const allowedCount = useStore(lists.store, (state) => state.allowedNumbers.size);
  const navigation = useNavigation();
  const runAction = useAction();
  const { controlsCellularCalls } = services.capabilities;
  const saveSettings = (changes: Partial<typeof settings>) => runAction(screeningSettings.save(changes));

  return (
    <>
      <CardSection
        title="Reported callers"
        footer={
          controlsCellularCalls
            ? undefined
            : "iOS lets apps label or block listed numbers. It has no silencing, and no rules for hidden or unknown callers."
        }
      >
        <ThresholdRow />
        {SPAM_CATEGORIES.map((category) => {
          const { label, icon, tone } = SPAM_CATEGORY_DETAILS[category];
          return (
            <ActionRow
              key={category}
              title={label}
              icon={icon}
              tone={tone}
              actions={controlsCellularCalls ? ["warn", "silence", "block"] : ["warn", "block"]}
              selectedAction={settings.categoryActions[category]}
              onSelect={(action) =>
                saveSettings({ categoryActions: { ...settings.categoryActions, [category]: action } })
              }
            />
          );
        })}
      </CardSection>
      {controlsCellularCalls && (
        <CardSection title="Other callers">
          {CALLER_RULES.map(({ setting, title, icon }) => (
            <ActionRow
              key={setting}
              title={title}
              icon={icon}
              tone="muted"
              actions={["allow", "silence", "block"]}
              selectedAction={settings[setting]}
              onSelect={(action) => saveSettings({ [setting]: action })}
            />
          ))}
        </CardSection>
      )}
      <CardSection
        title="Always allowed"
        footer={
          controlsCellularCalls
            ? "Your contacts and numbers that you called in the last 7 days ring too, unless you block them. After an emergency call, everyone rings for two hours."
            : "Your contacts always ring. To block one, use the Phone app."
        }
      >
        <CardRow
          icon="verified-user"
          tone="success"
          title="Allowed numbers"
          subtitle={allowedCount > 0 ? formatCount(allowedCount, "number") : "None yet"}
          onPress={() => navigation.navigate("AllowList")}
        />
        {controlsCellularCalls && (
          <SwitchRow
            icon="repeat"
            tone="success"
            title="Urgent repeat calls"
            subtitle="Ring on a second try within 5 min"
            isOn={settings.allowsRepeatCalls}
            onChange={(allowsRepeatCalls) => saveSettings({ allowsRepeatCalls })}
          />
        )}
      </CardSection>
    </>
  );
}
