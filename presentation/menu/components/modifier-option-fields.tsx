import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { MAX_OPTIONS_PER_GROUP } from "@/core/menu/models/modifier.model";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { Button, IconButton } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { BLANK_OPTION, type ModifierGroupForm } from "../lib/modifier-group-form";

/** The numeric keypads of iOS have no minus key. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export function ModifierOptionFields({ form }: { form: ModifierGroupForm }): ReactElement {
  const { t } = useTranslation("menu");
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "options" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={tw`flex-row gap-2`}>
          <View style={tw`flex-3`}>
            <FormTextField
              form={form}
              name={`options.${index}.name`}
              label={t("modifiers.optionName", { number: index + 1 })}
            />
          </View>
          <View style={tw`flex-2`}>
            <FormTextField
              form={form}
              name={`options.${index}.priceDelta`}
              label={t("modifiers.priceDelta")}
              aria-label={t("modifiers.optionPriceDelta", { number: index + 1 })}
              placeholder="0"
              keyboardType={SIGNED_NUMBER_KEYBOARD}
            />
          </View>
          <IconButton
            icon="remove-circle-outline"
            variant="text"
            label={t("modifiers.removeOption", { number: index + 1 })}
            disabled={fields.length === 1}
            onPress={() => remove(index)}
            style={tw`mt-7`}
          />
        </View>
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t("modifiers.addOption")}
        disabled={fields.length >= MAX_OPTIONS_PER_GROUP}
        onPress={() => append(BLANK_OPTION)}
      />
    </>
  );
}
