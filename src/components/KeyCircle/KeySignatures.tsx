import type { ReactElement } from "react";

import { AppText } from "@/components/ui";
import { formatAccidental } from "@/lib/theory";
import { useTheme } from "@/themes";

import { CircleItem, type UprightStyle } from "./CircleItem";
import { SIGNATURE_RADIUS } from "./geometry";
import { getScaledFont } from "./WedgeLabel";
import type { Wedge } from "./wedges";

type KeySignaturesProps = { wedges: readonly Wedge[]; scale: number; uprightStyle: UprightStyle };

const SIGNATURE_SIZE = 18;

function formatSignature(signature: number): string {
  return signature === 0 ? "♮" : `${Math.abs(signature)}${formatAccidental(Math.sign(signature))}`;
}

/** The number of sharps or flats outside each major key's wedge. */
export function KeySignatures({ wedges, scale, uprightStyle }: KeySignaturesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {wedges.map(
        ({ position: { ring, index }, signature }) =>
          ring === "major" &&
          signature !== null && (
            <CircleItem
              key={index}
              index={index}
              radius={SIGNATURE_RADIUS}
              width={SIGNATURE_SIZE}
              height={SIGNATURE_SIZE}
              scale={scale}
              uprightStyle={uprightStyle}
            >
              <AppText
                variant="caption"
                color={colors.secondaryText}
                allowFontScaling={false}
                style={getScaledFont(10.5, scale)}
              >
                {formatSignature(signature)}
              </AppText>
            </CircleItem>
          ),
      )}
    </>
  );
}
