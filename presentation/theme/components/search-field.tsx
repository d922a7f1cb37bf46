import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { LIMITS } from "@/core/common/limits";
import { tw } from "../lib/tw";
import { IconButton } from "./button";
import { DeferredMount } from "./deferred-mount";
import { Icon } from "./icon";
import { BaseInput } from "./text-field";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  style?: ViewStyle;
}

const SearchIcon = memo(function SearchIcon(): ReactElement {
  return (
    <View pointerEvents="none" style={tw`absolute left-4`}>
      <Icon name="search-outline" color="muted" />
    </View>
  );
});

function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close-circle"
      variant="text"
      label={t("actions.clear")}
      onPress={onPress}
      style={tw`absolute right-1`}
    />
  );
}

export function SearchField({ label, value, onChange, style }: SearchFieldProps): ReactElement {
  return (
    <View style={[tw`justify-center`, style]}>
      <BaseInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.nameLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={tw`px-11`}
      />
      <SearchIcon />
      {value !== "" && (
        <DeferredMount>
          <ClearButton onPress={() => onChange("")} />
        </DeferredMount>
      )}
    </View>
  );
}
