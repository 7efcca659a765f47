import { Figure } from '../../../components/Figure';
import { formatRunningTime } from '../../../core/timing/format';
import type { ColorName } from '../../../theme/colors';
import { fitFigureSize } from '../fitFigureSize';
import { useRunningTime } from '../hooks/useRunningTime';

interface RunningTimeProps {
  maxWidth: number;
  maxSize: number;
  color: ColorName;
}

/** The only component that renders on a tick of the timer. */
export function RunningTime({ maxWidth, maxSize, color }: RunningTimeProps) {
  const runningTime = useRunningTime();
  const value = runningTime ?? formatRunningTime(0);
  return (
    <Figure
      testID="running-time"
      role="timer"
      value={value}
      size={fitFigureSize(value, maxWidth, maxSize)}
      color={runningTime === null ? 'onSurfaceVariant' : color}
      style={{ lineHeight: maxSize * 1.1 }}
    />
  );
}
