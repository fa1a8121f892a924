import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Equal from "lucide-react-native/icons/equal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import type { NoteName, VoiceMove } from "@/lib/theory";
import { createThemedStyles, fonts, radii, spacing, useTheme } from "@/themes";

type SpelledVoiceMove = VoiceMove & { fromName: NoteName; toName: NoteName };

const DIRECTION_ICONS = { held: Equal, up: ArrowUpRight, down: ArrowDownRight };

function getDirection({ fromNote, toNote }: VoiceMove): keyof typeof DIRECTION_ICONS {
  if (fromNote === toNote) return "held";
  return toNote > fromNote ? "up" : "down";
}

/** One tile for each voice, lowest first. A held voice is filled. */
export function VoiceMoves({ moves }: { moves: readonly SpelledVoiceMove[] }): ReactElement {
  const { t } = useTranslation("connections");
  const { colors } = useTheme();
  const { formatNote, speakNote } = useNoteNames();
  const styles = useStyles();

  return (
    <View style={styles.voices}>
      {moves.map((move, index) => {
        const direction = getDirection(move);
        const DirectionIcon = DIRECTION_ICONS[direction];
        const count = Math.abs(move.toNote - move.fromNote);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={t(`spokenVoiceMoves.${direction}`, {
              from: speakNote(move.fromName),
              to: speakNote(move.toName),
              count,
            })}
            style={[styles.voice, direction === "held" && styles.heldVoice]}
          >
            <View style={styles.notes}>
              <AppText variant="control">{formatNote(move.fromName)}</AppText>
              <DirectionIcon color={colors.secondaryText} size={14} />
              <AppText variant="control">{formatNote(move.toName)}</AppText>
            </View>
            <AppText variant="caption" color={colors.secondaryText} style={styles.distance}>
              {count === 0 ? t("voiceMoves.held") : t("voiceMoves.semitones", { count })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  voices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  voice: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: 5,
    borderRadius: radii.smallChip + 2,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.border,
  },
  heldVoice: { backgroundColor: colors.fill, borderColor: colors.fill },
  notes: { flexDirection: "row", alignItems: "center", gap: 2 },
  distance: { fontFamily: fonts.medium },
}));
