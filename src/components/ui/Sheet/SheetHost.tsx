import { PortalHost, PortalProvider } from "@gorhom/portal";
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

export const SHEET_HOST_NAME = "sheets";

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <RegisterSheetContext value={registerSheet}>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        <PortalHost name={SHEET_HOST_NAME} />
      </RegisterSheetContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
