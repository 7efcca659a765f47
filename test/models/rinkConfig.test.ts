import { loadRinkConfig } from '../../src/core/rinkConfig';
import { parseOrThrow } from '../../src/models/parseOrThrow';
import { rinkConfigSchema } from '../../src/models/RinkConfig';

it.each([
  ['timingFeedUrl', 'is not HTTPS', (rink) => (rink.timingFeedUrl = 'http://rink.example')],
  ['layout.loops', 'is empty', (rink) => (rink.layout.loops = [])],
  ['layout.loops[1].id', 'is repeated', (rink) => (rink.layout.loops[1].id = 'finish')],
  ['layout.loops[2].order', 'is repeated', (rink) => (rink.layout.loops[2].order = 0)],
  [
    'layout.sections[0].fromLoopId',
    'is unknown',
    (rink) => (rink.layout.sections[0].fromLoopId = 'x'),
  ],
  [
    'layout.sections[1].toLoopId',
    'skips a loop',
    (rink) => (rink.layout.sections[1].toLoopId = 'finish'),
  ],
  [
    'layout.sections[2].distanceM.inner',
    'is 0',
    (rink) => (rink.layout.sections[2].distanceM.inner = 0),
  ],
  ['layout.sections', 'leaves the ring open', (rink) => rink.layout.sections.pop()],
])('names %s when it %s', (field, _fault, corruptConfig) => {
  const rink = loadRinkConfig();
  corruptConfig(rink);

  expect(() => parseOrThrow(rinkConfigSchema, rink, 'config/rink.json')).toThrow(`at ${field}`);
});

it('accepts an HTTPS feed URL with a path', () => {
  const rink = { ...loadRinkConfig(), timingFeedUrl: 'https://rink.example/timing' };

  expect(rinkConfigSchema.parse(rink)).toEqual(rink);
});
