import { createContext, use, type ReactNode } from "react";
import { Modal } from "react-native";

/** False while the call root covers this root in the same window. */
export const RootVisibilityContext = createContext(true);

interface OverlayProps {
  label: string;
  onBack(): void;
  children: ReactNode;
}

/** A transparent modal. It hides while its root is covered, because it would otherwise lie over a ringing call. */
export function Overlay({ label, onBack, children }: OverlayProps) {
  const isVisible = use(RootVisibilityContext);
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
