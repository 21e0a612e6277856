import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./text";

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
  /** Called when the toast times out or is replaced, unless its action was pressed. */
  onExpire?(): void;
}

const ToastContext = createContext<(options: ToastOptions) => void>(() => {});

export function useToast() {
  return use(ToastContext);
}

function Toast({ options, onDismiss }: { options: ToastOptions; onDismiss(): void }) {
  const insets = useSafeAreaInsets();
  const { message, action } = options;

  function handleAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={{ position: "absolute", left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View role="status" className="min-h-[52px] flex-row items-center rounded-2xl bg-foreground pl-4 pr-1">
        <Text className="flex-1 py-3 pr-3 text-background">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={handleAction}
            className="min-h-12 justify-center px-4 active:opacity-60"
          >
            <Text className="font-bold text-primary-tint">{action.label}</Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}

function createToastController(setToast: (options: ToastOptions | null) => void) {
  let current: ToastOptions | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismissToast(): void {
    clearTimeout(timer);
    current = null;
    setToast(null);
  }

  function expireToast(): void {
    current?.onExpire?.();
    dismissToast();
  }

  function showToast(options: ToastOptions): void {
    expireToast();
    current = options;
    timer = setTimeout(expireToast, TOAST_DURATION_MS);
    setToast(options);
    AccessibilityInfo.announceForAccessibility(options.message);
  }

  return { showToast, expireToast, dismissToast };
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [controller] = useState(() => createToastController(setToast));
  useEffect(() => controller.expireToast, [controller]);

  return (
    <ToastContext value={controller.showToast}>
      {children}
      {toast && <Toast options={toast} onDismiss={controller.dismissToast} />}
    </ToastContext>
  );
}
