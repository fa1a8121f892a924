import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Hash from "lucide-react-native/icons/hash";
import Music2 from "lucide-react-native/icons/music-2";
import Palette from "lucide-react-native/icons/palette";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TranspositionSheet } from "@/components/TranspositionSheet";
import { ListGroup, ListRow, OptionSheet, SegmentedControl } from "@/components/ui";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useSettingsStore } from "@/hooks/useStores";
import { LEVELS, THEME_SETTINGS } from "@/stores/settings";

export function NotationSettings(): ReactElement {
  const { t } = useTranslation(["settings", "music"]);
  const { formatTransposition } = useNoteNames();
  const { updateSettings, ...settings } = useSettingsStore((state) => state);
  const [openSheet, setOpenSheet] = useState<"level" | "transposition" | "theme" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={GraduationCap}
          title={t("level.title")}
          value={t(`level.names.${settings.level}`)}
          onPress={() => setOpenSheet("level")}
        />
        <ListRow
          icon={Music2}
          title={t("noteNames.title")}
          trailing={
            <SegmentedControl
              aria-label={t("noteNames.title")}
              choices={(["english", "german"] as const).map((value) => ({
                value,
                label: t(`noteNames.samples.${value}`),
                spokenLabel: t(`noteNames.names.${value}`),
              }))}
              value={settings.noteNames}
              onChange={(noteNames) => updateSettings({ noteNames })}
              style={styles.control}
            />
          }
        />
        <ListRow
          icon={Hash}
          title={t("numbering.title")}
          trailing={
            <SegmentedControl
              aria-label={t("numbering.title")}
              choices={(["roman", "nashville"] as const).map((value) => ({
                value,
                label: t(`numbering.samples.${value}`),
                spokenLabel: t(`numbering.names.${value}`),
              }))}
              value={settings.numbering}
              onChange={(numbering) => updateSettings({ numbering })}
              style={styles.control}
            />
          }
        />
        <ListRow
          icon={ArrowUpDown}
          title={t("music:transposition")}
          value={formatTransposition(settings.defaultTransposition)}
          onPress={() => setOpenSheet("transposition")}
        />
        <ListRow
          icon={Palette}
          title={t("theme.title")}
          value={t(`theme.names.${settings.theme}`)}
          onPress={() => setOpenSheet("theme")}
        />
      </ListGroup>
      {openSheet === "level" && (
        <OptionSheet
          title={t("level.title")}
          subtitle={t("level.hint")}
          options={LEVELS.map((value) => ({
            value,
            label: t(`level.names.${value}`),
            description: t(`level.descriptions.${value}`),
          }))}
          value={settings.level}
          onSelect={(level) => updateSettings({ level })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "transposition" && (
        <TranspositionSheet
          value={settings.defaultTransposition}
          onSelect={(defaultTransposition) => updateSettings({ defaultTransposition })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "theme" && (
        <OptionSheet
          title={t("theme.title")}
          options={THEME_SETTINGS.map((value) => ({
            value,
            label: t(`theme.names.${value}`),
            description: t(`theme.descriptions.${value}`),
          }))}
          value={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ control: { width: 120 } });
