import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SHEET_HOST_NAME } from "./SheetHost";
import { SheetPanel, type SheetProps } from "./SheetPanel";

export { SheetHost } from "./SheetHost";

/**
 * A bottom sheet that is open while it is mounted. It steps aside while another screen, such as the
 * Paywall, covers its own.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetPanel {...props} />
    </Portal>
  );
}
