import { attempt } from "es-toolkit";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Menu } from "@/core/menu/models/menu.model";
import { planImport, type ImportPlan } from "@/core/menu/rules/plan-import";
import type { MenuCsv } from "@/core/menu/rules/read-menu-csv";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { getErrorMessage } from "@/presentation/shared/lib/error-message";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { Notice } from "@/presentation/theme/components/notice";
import { HeaderButton } from "./header-button";
import { ImportPlanList } from "./import-plan-list";

function ImportErrorStep({
  message,
  onStartOver,
}: {
  message: string;
  onStartOver: () => void;
}): ReactElement {
  const { t } = useTranslation("menu");
  return (
    <Screen
      title={t("import.title")}
      footer={<Button size="large" label={t("import.startOver")} onPress={onStartOver} />}
    >
      <EmptyState icon="alert-circle-outline" title={t("import.refusedTitle")} message={message} />
    </Screen>
  );
}

interface ImportPreviewStepProps {
  csv: MenuCsv;
  menu: Menu;
  /** Why the previous attempt failed. */
  importError: unknown;
  onConfirm: (plan: ImportPlan) => void;
  onStartOver: () => void;
}

/** The plan follows the live menu, so after an interrupted import it lists only the remaining dishes. */
export function ImportPreviewStep({
  csv,
  menu,
  importError,
  onConfirm,
  onStartOver,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation("menu");
  const [planError, plan] = useMemo(
    () => attempt(() => planImport(csv.dishes, menu, t("import.defaultCategory"))),
    [csv, menu, t],
  );
  const fileProblem = csv.problems.find(({ row }) => row === null);
  if (fileProblem) {
    const message = t(`import.problems.${fileProblem.cause}`, { value: fileProblem.value });
    return <ImportErrorStep message={message} onStartOver={onStartOver} />;
  }
  if (!plan) return <ImportErrorStep message={getErrorMessage(planError)} onStartOver={onStartOver} />;

  const dishCount = plan.added.length + plan.changed.length;
  const footer = (
    <>
      {dishCount > 0 && <ErrorNotice error={importError} />}
      {csv.problems.length > 0 && (
        <Notice tone="warning" message={t("import.skipped", { count: csv.problems.length })} />
      )}
      <OnlineButton
        size="large"
        label={t("import.confirm", { count: dishCount })}
        disabled={dishCount === 0}
        onPress={() => onConfirm(plan)}
      />
    </>
  );
  return (
    <Screen
      layout="list"
      title={t("import.preview")}
      headerActions={<HeaderButton icon="refresh" label={t("import.startOver")} onPress={onStartOver} />}
      footer={footer}
    >
      <ImportPlanList plan={plan} problems={csv.problems} />
    </Screen>
  );
}
