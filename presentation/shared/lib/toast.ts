import { toast } from "sonner-native";
import { getErrorMessage } from "./error-message";

export function showSuccessToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(error: unknown): void {
  const message = getErrorMessage(error);
  toast.error(message, { id: message, duration: 5000 });
}
