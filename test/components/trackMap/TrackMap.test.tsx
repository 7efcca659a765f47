import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { TWELVE_LOOP_LAYOUT } from '../../../dev/sampleLayouts';
import { TrackMap } from '../../../src/components/trackMap/TrackMap';
import { lightTheme } from '../../../src/theme/theme';

function renderPath(testID: string, finishLoopId: string): string {
  render(
    <PaperProvider theme={lightTheme}>
      <TrackMap
        layout={TWELVE_LOOP_LAYOUT}
        finishLoopId={finishLoopId}
        getSectionColor={() => 'primary'}
      />
    </PaperProvider>,
  );
  return screen.getByTestId(testID, { includeHiddenElements: true }).props.d;
}

it('draws the finish line across the track at the finish loop', () => {
  const cornerExitLine = 'M253.00 0.00L253.00 16.00';

  expect(renderPath('track-finish-line', 'loop6')).toBe(cornerExitLine);
});

it('keeps a section in its position when the finish loop changes', () => {
  expect(renderPath('track-section-section3', 'loop6')).toBe(
    renderPath('track-section-section3', 'finish'),
  );
});

it('draws the finish line at the first loop when the finish loop is unknown', () => {
  expect(renderPath('track-finish-line', 'removedLoop')).toBe(
    renderPath('track-finish-line', 'finish'),
  );
});
