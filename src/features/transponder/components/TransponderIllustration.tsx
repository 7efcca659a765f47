import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';

import { Illustration } from '../../../components/Illustration';
import { formatTransponderId } from '../../../core/transponder/transponderId';
import { useAppTheme } from '../../../theme/theme';
import { fontFamily } from '../../../theme/typography';

const VIEW_SIZE = { width: 280, height: 124 };

/** On a grid of 11 by 11: three finder patterns and a few modules. */
const QR_CODE_PATH =
  'M0 0h5v5H0zM1 1v3h3V1zM2 2h1v1H2zM6 0h5v5H6zM7 1v3h3V1zM8 2h1v1H8zM0 6h5v5H0zM1 7v3h3V7z' +
  'M2 8h1v1H2zM6 6h2v1H7v1H6zM9 6h2v2h-1V7H9zM8 8h1v1H8zM6 9h1v1h2v1H6zM10 9h1v2h-1z';

interface TransponderIllustrationProps {
  width: number;
  /** Without one, the chip shows the pattern of an ID. */
  transponderId?: string | null;
}

/** A transponder on its ankle strap, with the printed ID marked. */
export function TransponderIllustration({ width, transponderId }: TransponderIllustrationProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Illustration width={width} viewSize={VIEW_SIZE}>
      <Rect y={34} width={VIEW_SIZE.width} height={56} rx={12} fill={colors.outlineVariant} />
      <Path
        d="M10 42h260M10 82h260"
        stroke={colors.outline}
        strokeDasharray="5 5"
        strokeLinecap="round"
      />
      <Rect
        x={58}
        y={2}
        width={164}
        height={120}
        rx={28}
        fill={colors.surfaceVariant}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <G transform="translate(90 18) scale(4)">
        <Path d={QR_CODE_PATH} fill={colors.onSurfaceVariant} fillRule="evenodd" />
      </G>
      <Path
        d="M158 32a14 14 0 0 1 0 16M169 26a25 25 0 0 1 0 28M180 20a36 36 0 0 1 0 40"
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeLinecap="round"
        strokeWidth={4}
      />
      <Rect
        x={78}
        y={73}
        width={124}
        height={36}
        rx={10}
        fill={colors.primaryContainer}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Text
        x={VIEW_SIZE.width / 2}
        y={99}
        fill={colors.primary}
        fontFamily={fontFamily.figure}
        fontSize={23}
        textAnchor="middle"
      >
        {transponderId ? formatTransponderId(transponderId) : t('transponder.field.placeholder')}
      </Text>
    </Illustration>
  );
}
