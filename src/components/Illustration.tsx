import Svg, { type SvgProps } from 'react-native-svg';

interface IllustrationProps extends SvgProps {
  width: number;
  /** The size of the coordinate system that `children` use. */
  viewSize: { width: number; height: number };
}

/** A decorative drawing, scaled to `width`. */
export function Illustration({ width, viewSize, ...svgProps }: IllustrationProps) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewSize.height) / viewSize.width}
      viewBox={`0 0 ${viewSize.width} ${viewSize.height}`}
      {...svgProps}
    />
  );
}
