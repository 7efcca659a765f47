import { cross, greatest, range, sum } from 'd3-array';
import type { FinderPoints } from 'qr/decode.js';

import type { CameraFrame } from '../device/Camera';

const BYTES_PER_PIXEL = 4;
const GREEN_BYTE_OFFSET = 1;

/** The sides of QR versions 1 to 5, in modules. They hold an ID or a URL of usual length. */
const CODE_SIZES = [21, 25, 29, 33, 37];

/** From the edge of a code to the centre of a finder pattern, in modules. */
const FINDER_CENTER_OFFSET = 3.5;

/** The search for the depths starts with the first step and narrows with each of the others. */
const COARSE_DEPTH_STEP = 0.08;
const FINE_DEPTH_STEPS = [0.04, 0.02, 0.01];

const OUTPUT_MODULE_PX = 3;
const OUTPUT_MARGIN_MODULES = 1;

/** Nine samples across a module outweigh noise and a thin scratch. */
const MODULE_SAMPLE_OFFSETS = cross([0.25, 0.5, 0.75], [0.25, 0.5, 0.75]);

/**
 * Three finder patterns leave a code's perspective open. It follows from the distances of the top
 * right and bottom left patterns from the camera, relative to that of the top left one.
 */
interface Grid {
  size: number;
  rightDepth: number;
  bottomDepth: number;
}

/** Returns the brightness at a position in modules from the code's top left corner. */
type Sampler = (column: number, row: number) => number;

function createSampler(frame: CameraFrame, { tl, tr, bl }: FinderPoints, grid: Grid): Sampler {
  const { data, width } = frame;
  const finderSpan = grid.size - 2 * FINDER_CENTER_OFFSET;
  return (column, row) => {
    const u = (column - FINDER_CENTER_OFFSET) / finderSpan;
    const v = (row - FINDER_CENTER_OFFSET) / finderSpan;
    const topLeftWeight = 1 - u - v;
    const rightWeight = u * grid.rightDepth;
    const bottomWeight = v * grid.bottomDepth;
    const depth = topLeftWeight + rightWeight + bottomWeight;
    const x = (topLeftWeight * tl.x + rightWeight * tr.x + bottomWeight * bl.x) / depth;
    const y = (topLeftWeight * tl.y + rightWeight * tr.y + bottomWeight * bl.y) / depth;
    return data[(Math.floor(y) * width + Math.floor(x)) * BYTES_PER_PIXEL + GREEN_BYTE_OFFSET] ?? 0;
  };
}

/** On the right grid, brightness changes between modules and not within them. Tests every other one. */
function scoreGrid(sample: Sampler, size: number): number {
  let score = 0;
  for (let row = 0; row < size; row += 1) {
    for (let column = row % 2; column < size; column += 2) {
      const moduleStart = sample(column + 0.25, row + 0.25);
      const moduleEnd = sample(column + 0.75, row + 0.75);
      const nextModuleStart = sample(column + 1.25, row + 1.25);
      score += Math.abs(nextModuleStart - moduleEnd) - Math.abs(moduleEnd - moduleStart);
    }
  }
  return score / size ** 2;
}

function listNeighborGrids({ size, rightDepth, bottomDepth }: Grid, step: number): Grid[] {
  return cross([-step, 0, step], [-step, 0, step], (rightOffset, bottomOffset) => ({
    size,
    rightDepth: rightDepth + rightOffset,
    bottomDepth: bottomDepth + bottomOffset,
  }));
}

function fitGrid(frame: CameraFrame, finders: FinderPoints): Grid {
  const findBestGrid = (grids: Grid[]) =>
    greatest(grids, (grid) => scoreGrid(createSampler(frame, finders, grid), grid.size))!;

  let bestGrid = findBestGrid(
    CODE_SIZES.flatMap((size) =>
      listNeighborGrids({ size, rightDepth: 1, bottomDepth: 1 }, COARSE_DEPTH_STEP),
    ),
  );
  for (const step of FINE_DEPTH_STEPS) {
    bestGrid = findBestGrid(listNeighborGrids(bestGrid, step));
  }
  return bestGrid;
}

/** Redraws the code whose finder patterns are at `finders`: upright, square and in sharp modules. */
export function rectifyCode(frame: CameraFrame, finders: FinderPoints): CameraFrame {
  const grid = fitGrid(frame, finders);
  const sample = createSampler(frame, finders, grid);
  const moduleIndices = range(-OUTPUT_MARGIN_MODULES, grid.size + OUTPUT_MARGIN_MODULES);
  const sizePx = moduleIndices.length * OUTPUT_MODULE_PX;
  const data = new Uint8ClampedArray(sizePx ** 2 * BYTES_PER_PIXEL);

  for (const [row, column] of cross(moduleIndices, moduleIndices)) {
    const brightness =
      sum(MODULE_SAMPLE_OFFSETS, ([x, y]) => sample(column + x, row + y)) /
      MODULE_SAMPLE_OFFSETS.length;
    const left = (column + OUTPUT_MARGIN_MODULES) * OUTPUT_MODULE_PX;
    const top = (row + OUTPUT_MARGIN_MODULES) * OUTPUT_MODULE_PX;
    for (let y = top; y < top + OUTPUT_MODULE_PX; y += 1) {
      const start = (y * sizePx + left) * BYTES_PER_PIXEL;
      data.fill(brightness, start, start + OUTPUT_MODULE_PX * BYTES_PER_PIXEL);
    }
  }
  return { width: sizePx, height: sizePx, data };
}
