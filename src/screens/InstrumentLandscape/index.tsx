import { type RouteProp, useFocusEffect, useNavigation, useRoute } from "@react-navigation/native";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { InstrumentDiagram } from "@/components/InstrumentDiagram";
import { ScaleLabelControl } from "@/components/ScaleLabelControl";
import { ScalePlayButton } from "@/components/ScalePlayButton";
import { AppText, IconButton } from "@/components/ui";
import { useScalePlayer } from "@/hooks/useScalePlayer";
import { useSpelledScale } from "@/hooks/useSpelledScale";
import { useScaleViewStore, useServices } from "@/hooks/useStores";
import type { RootStackParams } from "@/navigation/routes";
import { createThemedStyles, spacing } from "@/themes";

/** Used until the first layout reports the real height. */
const INITIAL_DIAGRAM_HEIGHT = 260;

export function InstrumentLandscapeScreen(): ReactElement {
  const { t } = useTranslation("scales");
  const styles = useStyles();
  const navigation = useNavigation();
  const { orientation } = useServices();
  const { scaleId } = useRoute<RouteProp<RootStackParams, "InstrumentLandscape">>().params;
  const { notes, title } = useSpelledScale(scaleId);
  const labelMode = useScaleViewStore((state) => state.labelMode);
  const player = useScalePlayer(notes);
  const [diagramHeight, setDiagramHeight] = useState(INITIAL_DIAGRAM_HEIGHT);

  // Tied to focus, so that the Paywall opens over this screen in portrait.
  useFocusEffect(
    useCallback(() => {
      orientation.lockLandscape();
      return orientation.restoreDefault;
    }, [orientation]),
  );

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.topBar}>
        <IconButton icon={Minimize2} aria-label={t("collapse")} onPress={navigation.goBack} />
        <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.controls}>
          <ScaleLabelControl style={styles.labelControl} />
          <ScalePlayButton isPlaying={player.isPlaying} onPress={player.toggleRun} />
        </View>
      </View>
      <View
        style={styles.diagram}
        onLayout={({ nativeEvent }) => setDiagramHeight(nativeEvent.layout.height)}
      >
        <InstrumentDiagram
          notes={notes}
          labelMode={labelMode}
          activeMidi={player.activeMidi}
          onPressNote={player.playNote}
          expandedHeight={diagramHeight}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The bar wraps in a window that stays upright, as in a tablet's split view.
  topBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 100, flexBasis: 150 },
  controls: { flexGrow: 1, flexBasis: 288, flexDirection: "row", gap: spacing.md },
  labelControl: { flex: 1 },
  diagram: { flex: 1, justifyContent: "center", marginBottom: spacing.xs, overflow: "hidden" },
}));
