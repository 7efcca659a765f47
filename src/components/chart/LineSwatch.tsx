import Svg, { Path } from 'react-native-svg';

import { type LineStyle, useStrokeProps } from './ChartLine';

/** A short sample of a line, for a legend. */
export function LineSwatch({ lineStyle }: { lineStyle: LineStyle }) {
  const strokeProps = useStrokeProps(lineStyle);
  return (
    <Svg aria-hidden width={28} height={8}>
      <Path d="M2 4h24" {...strokeProps} />
    </Svg>
  );
}
