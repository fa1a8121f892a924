import Play from "lucide-react-native/icons/play";
import Spline from "lucide-react-native/icons/spline";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { buildPathMarks, KeyCircle } from "@/components/KeyCircle";
import {
  AppText,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Screen,
  useContentWidth,
  useScreenContentStyle,
} from "@/components/ui";
import { useNotation } from "@/hooks/useNotation";
import { getSongKey, type Song } from "@/lib/song";
import { listChordConnections } from "@/lib/theory";
import { spacing } from "@/themes";

import { ConnectionCard } from "./ConnectionCard";
import { ConnectionList } from "./ConnectionList";
import { StepStrip } from "./StepStrip";
import { useStepCursor } from "./useStepCursor";

type SongConnectionsProps = { song: Song; initialSectionId?: string; onBack: () => void };

const MIN_CIRCLE_SIZE = 312;
/** The share of the window's height that leaves the current change in view under the circle. */
const CIRCLE_HEIGHT_RATIO = 0.4;

export function SongConnections({
  song,
  initialSectionId,
  onBack,
}: SongConnectionsProps): ReactElement {
  const { t } = useTranslation("connections");
  const key = getSongKey(song);
  const notation = useNotation(key, song.transposition);
  const cursor = useStepCursor(song, initialSectionId);
  const scrollViewRef = useRef<ScrollView>(null);
  const stepsOffset = useRef(0);
  const isMotionReduced = useReducedMotion();
  const contentStyle = useScreenContentStyle();
  const { height } = useWindowDimensions();
  const circleSize = Math.min(
    useContentWidth() + 2 * spacing.md,
    Math.max(MIN_CIRCLE_SIZE, height * CIRCLE_HEIGHT_RATIO),
  );

  const { section, steps, stepIndex, isPlaying } = cursor;
  const chords = steps.map(({ chord }) => chord);
  const connections = listChordConnections(steps, key);
  // The change into the current chord. The first chord has none, and shows the change out of it.
  const connectionIndex = Math.max(0, stepIndex - 1);
  const connection = connections[connectionIndex];
  // The numbers show the whole path. Arrows beyond this change and the next would hide the labels.
  const arrows = connections
    .slice(connectionIndex, connectionIndex + 2)
    .map(({ from, to }, index) => ({
      from: from.chord,
      to: to.chord,
      isEmphasized: index === 0,
    }));

  function showConnection(index: number): void {
    cursor.selectStep(index + 1);
    // Brings the card into the lower half of the window, under as much of the circle as fits.
    const y = Math.max(0, stepsOffset.current - height * CIRCLE_HEIGHT_RATIO);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <Screen
      onBack={onBack}
      isScrollable={false}
      actions={
        <IconButton
          icon={isPlaying ? Square : Play}
          variant="primary"
          isFilled
          aria-label={t(isPlaying ? "stop" : "play")}
          disabled={!isPlaying && steps.length === 0}
          onPress={cursor.togglePlayback}
        />
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
        <View style={{ gap: spacing.xs, marginBottom: -spacing.sm }}>
          <AppText variant="detailTitle" role="heading">
            {t("title")}
          </AppText>
          <View role="radiogroup" aria-label={t("sections")}>
            <ChipRow>
              {song.sections.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === section?.id}
                  onPress={() => cursor.selectSection(id)}
                />
              ))}
            </ChipRow>
          </View>
        </View>
        {connection ? (
          <>
            <KeyCircle
              size={circleSize}
              concertKey={key}
              transposition={song.transposition}
              marks={buildPathMarks(chords, stepIndex)}
              arrows={arrows}
            />
            <View onLayout={(event) => (stepsOffset.current = event.nativeEvent.layout.y)}>
              <StepStrip
                labels={chords.map(notation.describeChord)}
                activeIndex={stepIndex}
                onSelect={cursor.selectStep}
              />
            </View>
            <ConnectionCard
              connection={connection}
              notation={notation}
              transposition={song.transposition}
            />
            <ConnectionList
              connections={connections}
              notation={notation}
              onSelect={showConnection}
            />
          </>
        ) : (
          <EmptyState
            icon={Spline}
            title={t("empty.title")}
            message={t("empty.message", { section: section?.name })}
            action={{ label: t("empty.action"), onPress: onBack }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
