import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useStore } from "zustand";

import { completeOnboarding } from "@/lib/onboarding/complete-onboarding";
import {
  getMissingPermissions,
  isStepNeeded,
  REQUIRED_PERMISSIONS,
  STEP_NAMES,
  type StepName,
} from "@/lib/onboarding/steps";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";

import { BlockingScreen } from "./blocking-screen";
import { OnboardingStep } from "./onboarding-step";
import { useIsCompact } from "./use-is-compact";

function StepProgress({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      className={cn("flex-row gap-1.5 px-6", useIsCompact() ? "py-4" : "pb-10 pt-5")}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={cn("h-1 flex-1 rounded-full", index < stepNumber ? "bg-primary" : "bg-muted-tint")}
        />
      ))}
    </View>
  );
}

/** Shows onboarding on a fresh install, and the blocking screen whenever a required permission is missing. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const { onboarding } = runtime.contacts;
  const { isComplete, answeredSteps } = useStore(onboarding);
  const statuses = useStore(runtime.permissions.store);
  const isPending = (step: StepName) =>
    !answeredSteps.includes(step) && isStepNeeded(step, statuses, runtime.services.capabilities);
  // The progress bar keeps its length when one prompt also grants the permissions of a later step.
  const [plannedSteps] = useState(() =>
    STEP_NAMES.filter((step) => answeredSteps.includes(step) || isPending(step)),
  );

  const step = isComplete ? undefined : STEP_NAMES.find(isPending);
  const isFinished = !isComplete && step === undefined;
  useEffect(() => {
    if (isFinished) runInBackground(completeOnboarding(runtime));
  }, [isFinished, runtime]);

  function recordAnswer(answeredStep: StepName) {
    runInBackground(
      onboarding.save({ answeredSteps: [...onboarding.getState().answeredSteps, answeredStep] }),
    );
  }

  const missingNames = getMissingPermissions(statuses, REQUIRED_PERMISSIONS);
  if (missingNames.length > 0 && (isComplete || answeredSteps.includes("required")))
    return <BlockingScreen missingNames={missingNames} />;
  if (step === undefined) return children;
  return (
    <View className="flex-1">
      <StepProgress stepNumber={plannedSteps.indexOf(step) + 1} stepCount={plannedSteps.length} />
      <Animated.View key={step} entering={FadeIn.duration(200)} style={{ flex: 1 }}>
        <OnboardingStep step={step} onAnswered={() => recordAnswer(step)} />
      </Animated.View>
    </View>
  );
}
