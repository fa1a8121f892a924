import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { createThemedStyles, radii, spacing, useTheme } from "@/themes";

import { AppText } from "../AppText";
import { Button } from "../Button";
import type { Icon } from "../icon";
import { useAnnouncement } from "../useAnnouncement";

/** With less room than this, the action moves below the message. */
const MIN_MESSAGE_WIDTH = 170;

type NoticeProps = {
  message: string;
  tone?: "info" | "error";
  icon?: Icon;
  action?: { label: string; onPress: () => void };
};

/** An inline message that stays until its cause is gone. */
export function Notice({ message, tone = "info", icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isError = tone === "error";
  const NoticeIcon = icon ?? (isError ? CircleAlert : Info);
  const color = isError ? colors.danger : colors.text;
  useAnnouncement(isError ? message : null);
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <NoticeIcon color={color} size={18} />
        <AppText
          variant="secondary"
          role={isError ? "alert" : undefined}
          aria-live={isError ? undefined : "polite"}
          color={color}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderCurve: "continuous",
    backgroundColor: colors.fill,
  },
  error: { backgroundColor: colors.dangerTint },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  action: { paddingHorizontal: spacing.sm },
}));
