import type { ReactElement } from "react";
import { Notice } from "@/presentation/theme/components/notice";
import { getErrorMessage } from "../lib/error-message";

/** Renders nothing while `error` is empty. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
