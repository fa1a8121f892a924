import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { MissingSong } from "@/components/MissingSong";
import { useSongsStore } from "@/hooks/useStores";
import type { RootStackParams } from "@/navigation/routes";

import { SongConnections } from "./SongConnections";

export function ConnectionsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, "Connections">): ReactElement {
  const { songId, sectionId } = route.params;
  const song = useSongsStore((state) => state.songs[songId]);

  if (!song) return <MissingSong />;
  return <SongConnections song={song} initialSectionId={sectionId} onBack={navigation.goBack} />;
}
