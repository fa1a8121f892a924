import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui";

type ScalePlayButtonProps = { isPlaying: boolean; onPress: () => void };

export function ScalePlayButton({ isPlaying, onPress }: ScalePlayButtonProps): ReactElement {
  const { t } = useTranslation("scales");
  return (
    <IconButton
      icon={isPlaying ? Square : Play}
      aria-label={t(isPlaying ? "stop" : "play")}
      variant="primary"
      isFilled
      onPress={onPress}
    />
  );
}
