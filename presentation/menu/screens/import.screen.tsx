import { router, useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { readMenuCsv, type MenuCsv } from "@/core/menu/rules/read-menu-csv";
import { DiscardGuard } from "@/presentation/shared/forms/discard-guard";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { showErrorToast, showSuccessToast } from "@/presentation/shared/lib/toast";
import { ImportPreviewStep } from "../components/import-preview-step";
import { ImportProgressStep } from "../components/import-progress-step";
import { ImportSourceStep } from "../components/import-source-step";
import { MenuLoader } from "../components/menu-loader";
import { useMenuImport } from "../hooks/use-menu-import";

export function ImportScreen(): ReactElement {
  const { t } = useTranslation("menu");
  const navigation = useNavigation();
  const { currency } = useRestaurant();
  const [pastedText, setPastedText] = useState("");
  const [csv, setCsv] = useState<MenuCsv | null>(null);
  const [importError, setImportError] = useState<unknown>(null);
  // An import continues if the user leaves the screen.
  const { startImport, progress } = useMenuImport({
    onImported: (count) => {
      showSuccessToast(t("import.done", { count }));
      if (navigation.isFocused()) router.dismissTo("/menu");
    },
    onFailed: (error) => (navigation.isFocused() ? setImportError(error) : showErrorToast(error)),
  });

  const previewText = (text: string): void => {
    setImportError(null);
    setCsv(readMenuCsv(text, currency));
  };
  if (progress) return <ImportProgressStep {...progress} />;
  const step = csv ? (
    <MenuLoader title={t("import.preview")}>
      {(menu) => (
        <ImportPreviewStep
          csv={csv}
          menu={menu}
          importError={importError}
          onConfirm={startImport}
          onStartOver={() => setCsv(null)}
        />
      )}
    </MenuLoader>
  ) : (
    <ImportSourceStep pastedText={pastedText} onChangePastedText={setPastedText} onSubmit={previewText} />
  );
  return (
    <>
      {step}
      <DiscardGuard hasUnsavedChanges={pastedText.trim() !== ""} />
    </>
  );
}
