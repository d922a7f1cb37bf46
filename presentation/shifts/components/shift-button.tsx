import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/presentation/theme/components/button";
import { useCurrentShift } from "../hooks/use-current-shift";
import { FloatSheet } from "./float-sheet";

/** Close shift, or Open shift when none is open. */
export function ShiftButton(): ReactElement {
  const { t } = useTranslation("shifts");
  const { shift, status } = useCurrentShift();
  const [isOpening, setIsOpening] = useState(false);
  return (
    <>
      {status === "ready" && !shift ? (
        <Button icon="lock-open-outline" label={t("commands.openShift")} onPress={() => setIsOpening(true)} />
      ) : (
        <Button
          icon="lock-closed-outline"
          label={t("commands.closeShift")}
          onPress={() => router.navigate("/close-shift")}
        />
      )}
      {isOpening && <FloatSheet shift={null} onClose={() => setIsOpening(false)} />}
    </>
  );
}
