import { openURL } from "expo-linking";
import { RejectionError } from "@/core/common/rejection";
import { showErrorToast } from "@/presentation/shared/lib/toast";

/** Opens the dialler. A device without one, such as a tablet, shows the number instead. */
export async function dialPhoneNumber(phone: string): Promise<void> {
  try {
    await openURL(`tel:${phone.replace(/[^\d+]/g, "")}`);
  } catch {
    showErrorToast(new RejectionError("reservations.cannotCall", { phone }));
  }
}
