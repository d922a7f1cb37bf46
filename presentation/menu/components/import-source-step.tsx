import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { Screen } from "@/presentation/shared/components/screen";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { TextField } from "@/presentation/theme/components/text-field";
import { tw } from "@/presentation/theme/lib/tw";
import { pickMenuFile } from "../lib/pick-menu-file";

const EXAMPLE_TEXT_COLUMN_COUNT = 2;

function ExampleSheet(): ReactElement {
  const { t } = useTranslation("menu");
  return (
    <ListGroup>
      {t("import.example")
        .split("\n")
        .map((line, rowIndex) => (
          <View key={line} style={[tw`flex-row gap-2 px-4 py-2.5`, rowIndex === 0 && tw`bg-surface`]}>
            {line.split(",").map((cell, columnIndex) => (
              <AppText
                key={columnIndex}
                variant="secondary"
                weight={rowIndex === 0 ? "bold" : "regular"}
                style={columnIndex < EXAMPLE_TEXT_COLUMN_COUNT ? tw`flex-2` : tw`flex-1 text-right`}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
    </ListGroup>
  );
}

interface ImportSourceStepProps {
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onSubmit: (text: string) => void;
}

export function ImportSourceStep({
  pastedText,
  onChangePastedText,
  onSubmit,
}: ImportSourceStepProps): ReactElement {
  const { t } = useTranslation("menu");
  const hasPastedText = pastedText.trim() !== "";
  const picker = useAsyncAction(async () => {
    const text = await pickMenuFile();
    if (text !== null) onSubmit(text);
  });
  const footer = (
    <>
      <ErrorNotice error={picker.error} />
      <Button
        size="large"
        variant={hasPastedText ? "secondary" : "primary"}
        icon="document-text-outline"
        label={t("import.chooseFile")}
        isLoading={picker.isPending}
        onPress={() => picker.runAction()}
      />
      {hasPastedText && (
        <Button size="large" label={t("import.preview")} onPress={() => onSubmit(pastedText)} />
      )}
    </>
  );
  return (
    <Screen title={t("import.title")} footer={footer}>
      <AppText color="muted" style={tw`px-1`}>
        {t("import.intro")}
      </AppText>
      <ExampleSheet />
      <TextField
        multiline
        label={t("import.paste")}
        hint={t("import.pasteHint")}
        value={pastedText}
        onChangeText={onChangePastedText}
        autoCapitalize="none"
        autoCorrect={false}
        style={tw`h-36`}
      />
    </Screen>
  );
}
