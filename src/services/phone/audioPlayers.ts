import { setAudioModeAsync, type AudioPlayer, type AudioStatus } from "expo-audio";

const STATUS_TIMEOUT_MS = 10_000;

/** Called before every new player, since react-native-volume-manager resets the iOS session. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    shouldPlayInBackground: false,
  });
}

/** `remove` takes the player off the list that both platforms resume after an interruption. */
export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** Resolves on the next status with `flag` set. Rejects on a player error, abort or timeout. */
export function waitForStatus(
  player: AudioPlayer,
  flag: keyof Pick<AudioStatus, "isLoaded" | "playing">,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    function settle(errorMessage?: string): void {
      clearTimeout(timer);
      subscription.remove();
      signal.removeEventListener("abort", handleAbort);
      if (errorMessage) reject(new Error(errorMessage));
      else resolve();
    }
    function handleAbort(): void {
      settle(`The player was released before "${flag}" was true`);
    }

    const timer = setTimeout(
      () => settle(`The player's "${flag}" was still false after ${STATUS_TIMEOUT_MS} ms`),
      STATUS_TIMEOUT_MS,
    );
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) settle(status.error);
      else if (status[flag]) settle();
    });
    signal.addEventListener("abort", handleAbort);
  });
}
