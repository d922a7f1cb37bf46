import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import type { StoredImage } from "@/core/images/models/image.model";
import { suggestDishProcedure } from "@/core/menu/procedures/photo.procedures";
import { useProcedure } from "@/presentation/sync/hooks/use-procedure";
import { PhotoCaptureStep } from "../components/photo-capture-step";
import { SuggestedDishEditor } from "../components/suggested-dish-editor";
import { SuggestionPendingStep } from "../components/suggestion-pending-step";

export function SuggestFromPhotoScreen(): ReactElement {
  const suggestDish = useProcedure(suggestDishProcedure);
  const request = useMutation({
    networkMode: "always",
    mutationFn: (image: StoredImage) => suggestDish({ image }),
  });
  const [isSkipped, setIsSkipped] = useState(false);

  if (request.isIdle) return <PhotoCaptureStep onCapture={request.mutate} />;
  const image = request.variables;
  if (isSkipped) return <SuggestedDishEditor image={image} />;
  if (request.isPending) return <SuggestionPendingStep image={image} onSkip={() => setIsSkipped(true)} />;
  return <SuggestedDishEditor image={image} suggestion={request.data} error={request.error} />;
}
