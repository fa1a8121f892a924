import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Screen, useScreenContentStyle } from "@/components/ui";
import { spacing } from "@/themes";

type FormStepProps = {
  header: ReactNode;
  /** The input with its error. */
  field: ReactNode;
  footer: ReactNode;
  onBack: () => void;
  children?: ReactNode;
};

/** A step that scrolls `field` into view when the keyboard opens or an error appears. */
export function FormStep({ header, field, footer, onBack, children }: FormStepProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [fieldBottom, setFieldBottom] = useState(0);
  const scrollOffset = Math.max(0, fieldBottom + spacing.xs - viewportHeight);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset]);

  return (
    <Screen isScrollable={false} onBack={onBack} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        onLayout={({ nativeEvent: { layout } }) => setViewportHeight(layout.height)}
      >
        {header}
        <View
          style={styles.field}
          onLayout={({ nativeEvent: { layout } }) => setFieldBottom(layout.y + layout.height)}
        >
          {field}
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
