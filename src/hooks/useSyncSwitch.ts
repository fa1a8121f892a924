import { useNavigation } from "@react-navigation/native";

import { useSyncStore } from "./useStores";

type SyncSwitchProps = { isOn: boolean; onChange: (isOn: boolean) => void };

/** Props for a switch that turns sync on and off. Without a session, turning it on opens SignIn. */
export function useSyncSwitch(): SyncSwitchProps {
  const navigation = useNavigation();
  const isEnabled = useSyncStore((state) => state.isEnabled);
  const isSignedIn = useSyncStore((state) => state.isSignedIn);
  const setEnabled = useSyncStore((state) => state.setEnabled);

  return {
    isOn: isEnabled && isSignedIn,
    onChange: (isOn) => (isSignedIn ? setEnabled(isOn) : navigation.navigate("SignIn")),
  };
}
