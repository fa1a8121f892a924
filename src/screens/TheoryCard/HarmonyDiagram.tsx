import ArrowRight from "lucide-react-native/icons/arrow-right";
import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { ChordChip } from "@/components/ChordChip";
import { AppText } from "@/components/ui";
import { type Chord, type ChordSize, isSameChord } from "@/lib/theory";
import {
  DIATONIC_FUNCTIONS,
  type DiatonicFunction,
  getDiatonicChord,
  listFunctionDegreeIndexes,
  PRIMARY_DEGREE_INDEXES,
  getProgressionStep,
} from "@/lib/theoryCards";
import { sizes, spacing, useTheme } from "@/themes";

import { ChordSizeControl, useInitialChordSize } from "./ChordSizeControl";
import { ChordSoundCard } from "./ChordSoundCard";
import { DiagramCard, type DiagramProps, useDiagramWidth } from "./DiagramCard";
import { useDiagramPlayback } from "./useDiagramPlayback";

const PHRASE_FUNCTIONS = [...DIATONIC_FUNCTIONS, "tonic"] as const;
const ARROW_WIDTH = 20;
const RETURN_ARROW_HEIGHT = 22;

/** From above the last column back to the first. */
function ReturnArrow({ width, columnWidth }: { width: number; columnWidth: number }): ReactElement {
  const { colors } = useTheme();
  const left = columnWidth / 2;
  const right = width - columnWidth / 2;
  const bottom = RETURN_ARROW_HEIGHT - 2;
  const line = `M${right} ${bottom}V14q0 -10 -10 -10H${left + 10}q-10 0 -10 10V${bottom}`;
  return (
    <Svg width={width} height={RETURN_ARROW_HEIGHT}>
      <Path
        d={`${line}m-4 -4l4 4l4 -4`}
        fill="none"
        stroke={colors.secondaryText}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function HarmonyDiagram(props: DiagramProps): ReactElement {
  const { concertKey, notation } = props;
  const { t } = useTranslation("theory");
  const { colors, harmony } = useTheme();
  const { stepIndex, playChord, playProgression } = useDiagramPlayback();
  const [size, setSize] = useState(useInitialChordSize());
  // One selection for each mode, because degree 6 has a different function in each.
  const [selections, setSelections] = useState({
    major: PRIMARY_DEGREE_INDEXES,
    minor: PRIMARY_DEGREE_INDEXES,
  });
  const degreeIndexes = selections[concertKey.mode];
  const [tappedFunction, setTappedFunction] = useState<DiatonicFunction>("tonic");
  const width = useDiagramWidth();
  const columnWidth = (width - 2 * ARROW_WIDTH) / DIATONIC_FUNCTIONS.length;

  const getChord = (degreeIndex: number): Chord => getDiatonicChord(concertKey, degreeIndex, size);
  const phrase = PHRASE_FUNCTIONS.map((name) => getChord(degreeIndexes[name]));
  const { chord: shownChord, voicing } =
    stepIndex === null
      ? getProgressionStep([getChord(degreeIndexes[tappedFunction])], 0)
      : getProgressionStep(phrase, stepIndex);

  function selectChord(name: DiatonicFunction, degreeIndex: number): void {
    setSelections({ ...selections, [concertKey.mode]: { ...degreeIndexes, [name]: degreeIndex } });
    setTappedFunction(name);
    playChord(getChord(degreeIndex));
  }

  function selectSize(nextSize: ChordSize): void {
    setSize(nextSize);
    playChord(getDiatonicChord(concertKey, degreeIndexes[tappedFunction], nextSize));
  }

  function renderColumn(name: DiatonicFunction): ReactElement {
    return (
      <View role="radiogroup" aria-label={t(`harmony.functions.${name}`)} style={styles.column}>
        <View style={styles.heading}>
          <AppText variant="control" color={harmony[name].text} maxFontSizeMultiplier={1.2}>
            {t(`harmony.functions.${name}`)}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText} allowFontScaling={false}>
            {t(`harmony.functionTerms.${name}`)}
          </AppText>
        </View>
        {listFunctionDegreeIndexes(concertKey, name).map((degreeIndex) => {
          const chord = getChord(degreeIndex);
          const isSelected = degreeIndex === degreeIndexes[name];
          return (
            <ChordChip
              key={degreeIndex}
              role="radio"
              aria-checked={isSelected}
              label={notation.describeChord(chord)}
              width={columnWidth}
              isActive={stepIndex === null ? isSelected : isSameChord(chord, shownChord)}
              onPress={() => selectChord(name, degreeIndex)}
            />
          );
        })}
      </View>
    );
  }

  return (
    <>
      <DiagramCard>
        <View>
          <ReturnArrow width={width} columnWidth={columnWidth} />
          <View style={styles.columns}>
            {DIATONIC_FUNCTIONS.map((name, index) => (
              <Fragment key={name}>
                {index > 0 && (
                  <View style={styles.arrow}>
                    <ArrowRight color={colors.secondaryText} size={sizes.smallIcon} />
                  </View>
                )}
                {renderColumn(name)}
              </Fragment>
            ))}
          </View>
        </View>
        <ChordSizeControl value={size} onChange={selectSize} />
      </DiagramCard>
      <ChordSoundCard
        {...props}
        chord={shownChord}
        notes={voicing.notes}
        playLabel={t("harmony.play")}
        onPlay={() => playProgression(phrase)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", marginTop: spacing.xs },
  column: { flex: 1, gap: 6 },
  heading: { alignItems: "center" },
  arrow: { width: ARROW_WIDTH, alignItems: "center", paddingTop: 2 },
});
