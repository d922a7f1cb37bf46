import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/presentation/theme/components/chip";
import { tw } from "@/presentation/theme/lib/tw";

interface SuggestionChipsProps {
  suggestions: readonly string[];
  onSelect: (suggestion: string) => void;
}

/** Common values for the text field above it. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactElement {
  return (
    <View style={tw`-mt-2 flex-row flex-wrap gap-2`}>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </View>
  );
}
