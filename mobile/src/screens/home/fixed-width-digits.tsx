import type { ReactElement } from 'react';

import { Text } from '../../components/ui/text';
import type { ColorName } from '../../config/theme';

// Fractions of the font size. A cell fits the widest digit, and cells overlap to tighten spacing.
const DIGIT_WIDTH_RATIO = 0.64;
const COLON_WIDTH_RATIO = 0.32;
const OVERLAP_RATIO = 0.03;
const LINE_HEIGHT_RATIO = 1.15;

interface FixedWidthDigitsProps {
  text: string;
  fontSize: number;
  color: ColorName;
}

/** Quicksand's digits differ in width, so each one is centred in a cell of its own. */
export function FixedWidthDigits({ text, fontSize, color }: FixedWidthDigitsProps): ReactElement[] {
  return Array.from(text, (character, index) => (
    <Text
      key={index}
      weight="bold"
      color={color}
      align="center"
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT_RATIO,
        width: fontSize * (character === ':' ? COLON_WIDTH_RATIO : DIGIT_WIDTH_RATIO),
        marginHorizontal: -fontSize * OVERLAP_RATIO,
      }}
    >
      {character}
    </Text>
  ));
}
