import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Pointer from "lucide-react-native/icons/pointer";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, haptics, IconButton, Sheet, TextField, Touchable } from "@/components/ui";
import { useEditSong } from "@/hooks/useEditSong";
import { useServices } from "@/hooks/useStores";
import { setTempo, SONG_LIMITS } from "@/lib/song";
import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from "@/themes";

import type { SongSheetProps } from "../editorSheet";
import { appendTap, clampTempo, getTappedTempo } from "./tapTempo";

/** A run of steps or keystrokes becomes one edit, and so one undo step and one audio render. */
const SAVE_DELAY_MS = 600;
const STEP_BUTTON_SIZE = 56;

export function TempoSheet({ song, onClose }: SongSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const { colors } = useTheme();
  const styles = useStyles();
  const { clock } = useServices();
  const editSong = useEditSong(song.id);
  const [text, setText] = useState(String(song.tempo));
  const [hasPaused, setHasPaused] = useState(false);
  const tapTimesRef = useRef<number[]>([]);
  const tempo = Math.round(Number(text.replace(",", ".")));
  const isValid = tempo === clampTempo(tempo);

  function saveTempo(): void {
    if (isValid) editSong((current) => setTempo(current, tempo));
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setHasPaused(false);
  }

  const handlePause = useEffectEvent(() => {
    setHasPaused(true);
    saveTempo();
  });
  useEffect(() => {
    const timer = setTimeout(handlePause, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function stepTempo(step: number): void {
    haptics.playTick();
    changeText(String(clampTempo((isValid ? tempo : song.tempo) + step)));
  }

  function recordTap(): void {
    haptics.playSelection();
    tapTimesRef.current = appendTap(tapTimesRef.current, clock.now());
    const tappedTempo = getTappedTempo(tapTimesRef.current);
    if (tappedTempo) changeText(String(tappedTempo));
  }

  function saveAndClose(): void {
    saveTempo();
    onClose();
  }

  return (
    <Sheet title={t("tempo.title")} subtitle={t("tempo.field")} onClose={saveAndClose}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          size={STEP_BUTTON_SIZE}
          aria-label={t("tempo.slower")}
          disabled={tempo === SONG_LIMITS.minTempo}
          onPress={() => stepTempo(-1)}
        />
        <View style={styles.field}>
          <TextField
            label={t("tempo.field")}
            isLabelHidden
            value={text}
            onChangeText={changeText}
            onSubmitEditing={saveAndClose}
            error={!isValid && hasPaused ? t("tempo.outOfRange", SONG_LIMITS) : null}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={Plus}
          size={STEP_BUTTON_SIZE}
          aria-label={t("tempo.faster")}
          disabled={tempo === SONG_LIMITS.maxTempo}
          onPress={() => stepTempo(1)}
        />
      </View>
      <Touchable aria-label={t("tempo.tap")} onPress={recordTap} style={styles.tapPad}>
        <Pointer color={colors.text} size={sizes.largeIcon} />
        <AppText variant="bodyStrong">{t("tempo.tap")}</AppText>
      </Touchable>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  field: { flex: 1 },
  input: {
    height: STEP_BUTTON_SIZE,
    paddingVertical: 0,
    fontFamily: fonts.bold,
    fontSize: 30,
    textAlign: "center",
  },
  tapPad: {
    minHeight: 104,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
}));
