import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText, Button, ListGroup } from "@/components/ui";
import type { ChartNotice } from "@/lib/import";
import { sizes, spacing, useTheme } from "@/themes";

import { groupNotices, type NoticeEntry, type NoticeGroup, type Severity } from "./groupNotices";

const INITIAL_ENTRY_COUNT = 3;
const ENTRIES_PER_PAGE = 30;
const MAX_LISTED_LINE_COUNT = 3;

function EntryRow({ text, replacement, lineNumbers }: NoticeEntry): ReactElement {
  const { t } = useTranslation("import");
  const { colors } = useTheme();
  const listedLines = lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).join(", ");
  const ellipsis = lineNumbers.length > MAX_LISTED_LINE_COUNT ? "…" : "";
  return (
    <View accessible style={styles.entry}>
      <AppText variant="secondary" color={colors.text} numberOfLines={2} style={styles.flexible}>
        {replacement ? t("notices.replaced", { text, replacement }) : text}
      </AppText>
      <AppText variant="secondary" style={styles.lines}>
        {t("notices.lines", { count: lineNumbers.length, lineNumbers: listedLines + ellipsis })}
      </AppText>
    </View>
  );
}

function GroupRow({ group, severity }: { group: NoticeGroup; severity: Severity }): ReactElement {
  const { t } = useTranslation("import");
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const nextPageCount = Math.min(group.entries.length - visibleCount, ENTRIES_PER_PAGE);
  return (
    <View style={styles.group}>
      {severity === "warning" ? (
        <TriangleAlert color={colors.danger} size={sizes.smallIcon + 2} />
      ) : (
        <Info color={colors.secondaryText} size={sizes.smallIcon + 2} />
      )}
      <View style={styles.content}>
        <AppText variant="control">{t(`notices.${group.code}`)}</AppText>
        {group.entries.slice(0, visibleCount).map((entry) => (
          <EntryRow key={entry.text} {...entry} />
        ))}
        {nextPageCount > 0 && (
          <Button
            label={t("notices.showMore", { count: nextPageCount })}
            variant="plain"
            size="small"
            onPress={() => setVisibleCount(visibleCount + nextPageCount)}
            style={styles.showMore}
          />
        )}
      </View>
    </View>
  );
}

type NoticeListProps = { notices: readonly ChartNotice[]; severity: Severity };

/** Names what the chart's text loses or changes, with its lines. */
export function NoticeList({ notices, severity }: NoticeListProps): ReactElement | null {
  const groups = groupNotices(notices, severity);
  if (groups.length === 0) return null;
  return (
    <ListGroup>
      {groups.map((group) => (
        <GroupRow key={group.code} group={group} severity={severity} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  entry: { flexDirection: "row", gap: spacing.md },
  flexible: { flex: 1 },
  lines: { maxWidth: "50%", textAlign: "right" },
  showMore: {
    alignSelf: "flex-start",
    paddingHorizontal: 0,
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
