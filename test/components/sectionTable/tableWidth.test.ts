import { createLayout } from '../../../dev/sampleLayouts';
import { computeTableWidth } from '../../../src/components/sectionTable/tableWidth';
import { loadRinkConfig } from '../../../src/core/rinkConfig';

function computeWidthForName(name: string): number {
  return computeTableWidth(createLayout([{ name, kind: 'corner', distanceM: 400 }]).sections);
}

it('fits the bundled layout between the margins of a 360 dp screen', () => {
  expect(computeTableWidth(loadRinkConfig().layout.sections)).toBeLessThanOrEqual(328);
});

it('widens the columns for a word that cannot wrap', () => {
  expect(computeWidthForName('Grandstandside')).toBeGreaterThan(
    computeWidthForName('Grand stand side'),
  );
});
