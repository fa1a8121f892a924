import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Spline from "lucide-react-native/icons/spline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/ui";
import { useSettingsStore } from "@/hooks/useStores";
import { hasChordShapes } from "@/lib/instruments";
import type { Song } from "@/lib/song";
import { spacing } from "@/themes";

import type { OpenEditorSheet } from "./editorSheet";

type SongFooterProps = { song: Song; onOpenSheet: OpenEditorSheet };

export function SongFooter({ song, onOpenSheet }: SongFooterProps): ReactElement {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const canUseCapo = useSettingsStore((state) => hasChordShapes(state.instrument));
  return (
    <View style={styles.footer}>
      <ChipRow wraps>
        <Chip
          icon={Plus}
          label={t("addSection")}
          onPress={() => onOpenSheet({ type: "addSection" })}
        />
        <Chip
          icon={Spline}
          label={t("connections")}
          onPress={() => navigation.navigate("Connections", { songId: song.id })}
        />
        {/* Once set, the capo is among the header's chips. */}
        {canUseCapo && song.capoFret === 0 && (
          <Chip label={t("capo")} onPress={() => onOpenSheet({ type: "capo" })} />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.sm } });
