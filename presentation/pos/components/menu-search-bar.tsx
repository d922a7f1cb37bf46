import { memo, useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/presentation/theme/components/button";
import { SearchField } from "@/presentation/theme/components/search-field";
import { tw } from "@/presentation/theme/lib/tw";
import { MicrophonePrompt } from "@/presentation/voice/components/microphone-prompt";
import { VoiceSheet } from "@/presentation/voice/components/voice-sheet";
import { useSpeechAccess } from "@/presentation/voice/hooks/use-speech-access";

const VoiceButton = memo(function VoiceButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("voice");
  return (
    <IconButton
      icon="mic-outline"
      variant="primary"
      label={t("open")}
      onPress={onPress}
      style={tw`h-12 w-12`}
    />
  );
});

export function MenuSearchBar({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation("pos");
  const { access, markDenied } = useSpeechAccess();
  const [isVoiceOpen, setIsVoiceOpen] = useState(false);
  const openVoice = useCallback(() => setIsVoiceOpen(true), []);
  const handleDenied = (): void => {
    setIsVoiceOpen(false);
    markDenied();
  };
  return (
    <>
      <View style={tw`flex-row items-center gap-2 px-4`}>
        <SearchField label={t("menu.search")} value={value} onChange={onChange} style={tw`flex-1`} />
        {access === "available" && <VoiceButton onPress={openVoice} />}
      </View>
      {access === "denied" && <MicrophonePrompt />}
      {isVoiceOpen && <VoiceSheet onDenied={handleDenied} onClose={() => setIsVoiceOpen(false)} />}
    </>
  );
}
