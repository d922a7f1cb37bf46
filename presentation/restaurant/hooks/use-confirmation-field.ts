import { useTranslation } from "react-i18next";
import { z } from "zod";
import { matchesRestaurantName } from "@/core/restaurant/rules/confirmation";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import type { TextFieldProps } from "@/presentation/theme/components/text-field";

interface ConfirmationField {
  schema: z.ZodType<string, string>;
  inputProps: TextFieldProps;
}

/** The field in which an owner types the restaurant's name before an irreversible action. */
export function useConfirmationField(): ConfirmationField {
  const { t } = useTranslation("restaurant");
  const restaurant = useRestaurant();
  return {
    schema: z
      .string()
      .refine((text) => matchesRestaurantName(restaurant, text), t("rejections.wrongConfirmation")),
    inputProps: {
      label: t("ownership.confirmationLabel", { name: restaurant.name }),
      autoComplete: "off",
      autoCorrect: false,
    },
  };
}
