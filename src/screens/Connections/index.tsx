import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";
import { useSongsStore } from "@/hooks/useStores";
import type { RootStackParams } from "@/navigation/routes";

import { SongConnections } from "./SongConnections";

export function ConnectionsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, "Connections">): ReactElement {
  const { t } = useTranslation("connections");
  const { songId, sectionId } = route.params;
  const song = useSongsStore((state) => state.songs[songId]);

  if (song) {
    return <SongConnections song={song} initialSectionId={sectionId} onBack={navigation.goBack} />;
  }
  const returnHome = (): void => navigation.popTo("Home");
  return (
    <Screen onBack={returnHome}>
      <EmptyState
        icon={SearchX}
        title={t("missing.title")}
        message={t("missing.message")}
        action={{ label: t("missing.action"), onPress: returnHome }}
      />
    </Screen>
  );
}
