import { toast } from "sonner-native";
import { getErrorMessage } from "./error-message";

export function showSuccessToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error), { duration: 5000 });
}
