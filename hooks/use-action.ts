import { useToast, type ToastOptions } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api/error-message";

/** Returns a function that follows an action that the user started, and shows its failure or `successToast`. */
export function useAction() {
  const showToast = useToast();
  return function runAction(action: Promise<unknown>, successToast?: ToastOptions): void {
    action.then(
      () => successToast && showToast(successToast),
      (error: unknown) => showToast({ message: getErrorMessage(error) }),
    );
  };
}
