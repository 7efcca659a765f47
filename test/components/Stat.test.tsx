import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { Stat, StatRow } from '../../src/components/Stat';
import { lightTheme } from '../../src/theme/theme';

function layOutCaption(label: string, height: number) {
  fireEvent(screen.getByText(label), 'layout', { nativeEvent: { layout: { height } } });
}

function getCaptionHeights() {
  return screen.getAllByTestId('stat-caption').map(({ props }) => props.style.minHeight);
}

beforeEach(() => {
  render(
    <PaperProvider theme={lightTheme}>
      <StatRow>
        <Stat label="Avg speed" value="31.9" unit="km/h" />
        <Stat label="Laps" value="53" />
      </StatRow>
    </PaperProvider>,
  );
  layOutCaption('Avg speed', 48);
  layOutCaption('Laps', 24);
});

it('starts every figure below the tallest caption of its row', () => {
  expect(getCaptionHeights()).toEqual([48, 48]);
});

it('moves the figures up when the tallest caption no longer wraps', () => {
  layOutCaption('Avg speed', 24);

  expect(getCaptionHeights()).toEqual([24, 24]);
});
