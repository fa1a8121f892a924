import { StackActions, useNavigation } from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";

/** Replaces a screen whose song was deleted while it was open. */
export function MissingSong(): ReactElement {
  const { t } = useTranslation("editor");
  const navigation = useNavigation();
  const openSongList = (): void =>
    navigation.dispatch(StackActions.popTo("Home", { screen: "Songs" }));
  return (
    <Screen onBack={openSongList}>
      <EmptyState
        icon={FileX}
        title={t("missing.title")}
        message={t("missing.message")}
        action={{ label: t("missing.action"), onPress: openSongList }}
      />
    </Screen>
  );
}
