import { PortalHost, PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

export const SHEET_HOST_NAME = "sheets";

type SheetStack = {
  sheetIds: string[];
  setSheetIds: (update: (ids: string[]) => string[]) => void;
};

const SheetStackContext = createContext<SheetStack>({ sheetIds: [], setSheetIds: () => undefined });

/** Keeps the calling sheet on the stack while it is mounted. Returns whether a later one covers it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useContext(SheetStackContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.includes(sheetId) && sheetIds.at(-1) !== sheetId;
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      <SheetStackContext value={{ sheetIds, setSheetIds }}>
        <PortalHost name={SHEET_HOST_NAME} />
      </SheetStackContext>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
