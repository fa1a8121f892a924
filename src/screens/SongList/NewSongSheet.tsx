import { useNavigation } from "@react-navigation/native";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FilePlus from "lucide-react-native/icons/file-plus";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "@/components/ui";
import { useAccessGate } from "@/hooks/useAccessGate";
import { useCreateSong } from "@/hooks/useCreateSong";
import { useStores } from "@/hooks/useStores";
import { createBlankSection } from "@/lib/song";

export function NewSongSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["songs", "editor"]);
  const navigation = useNavigation();
  const { selection } = useStores();
  const runIfAllowed = useAccessGate();
  const createSong = useCreateSong();

  function createBlankSong(): void {
    const song = createSong({
      title: "",
      key: selection.getState().key,
      sections: [createBlankSection(t("editor:sectionNames.verse"))],
    });
    navigation.navigate("SongEditor", { songId: song.id });
  }

  return (
    <MenuSheet
      title={t("new.title")}
      onClose={onClose}
      items={[
        {
          label: t("new.blank"),
          description: t("new.blankHint"),
          icon: FilePlus,
          onPress: () => runIfAllowed({ type: "createSong" }, createBlankSong),
        },
        {
          label: t("new.template"),
          description: t("new.templateHint"),
          icon: LayoutGrid,
          onPress: () => navigation.navigate("TemplatePicker"),
        },
        {
          label: t("new.paste"),
          description: t("new.pasteHint"),
          icon: ClipboardPaste,
          onPress: () => navigation.navigate("ChartImport"),
        },
      ]}
    />
  );
}
