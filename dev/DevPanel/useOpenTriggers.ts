import { registerDevMenuItems } from "expo-dev-client";
import { useEffect } from "react";
import { Linking, Platform } from "react-native";

const DEEP_LINK_SUFFIX = "/dev-panel";

function subscribeToShortcut(onOpen: () => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey && event.key === ".") onOpen();
  }
  window.addEventListener("keydown", handleKeyDown);
  return () => window.removeEventListener("keydown", handleKeyDown);
}

function subscribeToPhoneTriggers(onOpen: () => void): () => void {
  // This rejects in a client without the ExpoDevMenu module, which leaves the deep link.
  registerDevMenuItems([{ name: "Dev panel", callback: onOpen, shouldCollapse: true }]).catch(
    () => undefined,
  );
  const subscription = Linking.addEventListener("url", ({ url }) => {
    if (url.endsWith(DEEP_LINK_SUFFIX)) onOpen();
  });
  return () => subscription.remove();
}

/** Ctrl+. in a browser; on a phone, an item in Expo's dev menu or a link that ends in /dev-panel. */
export function useOpenTriggers(onOpen: () => void): void {
  useEffect(
    () => (Platform.OS === "web" ? subscribeToShortcut(onOpen) : subscribeToPhoneTriggers(onOpen)),
    [onOpen],
  );
}
