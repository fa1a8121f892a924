import * as Haptics from "expo-haptics";

/** Feedback is optional, so a device without a haptic engine is not an error. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  playSelection: (): void => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playTick: (): void => ignoreFailure(Haptics.selectionAsync()),
  playAddition: (): void => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  playWarning: (): void =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
