import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Point } from '../../models/Point';

/** The size of the map's coordinate system. One unit is about 1 dp on a phone. */
export const MAP_WIDTH = 350;
export const MAP_HEIGHT = 200;
export const MAP_ASPECT_RATIO = MAP_WIDTH / MAP_HEIGHT;

/** Room outside the track for the end of the finish line. */
const MAP_MARGIN = 3;

/**
 * The track's centre line. An `offset` is a length along it, anticlockwise from the entry of the
 * right-hand corner, and wraps around in both directions.
 */
export interface Oval {
  strokeWidth: number;
  radius: number;
  straightLength: number;
  perimeter: number;
  /** The offset at which each of the four sides starts, followed by the perimeter. */
  sideOffsets: number[];
}

export function createOval(strokeWidth: number): Oval {
  const radius = (MAP_HEIGHT - strokeWidth) / 2 - MAP_MARGIN;
  const straightLength = MAP_WIDTH - strokeWidth - 2 * radius;
  const cornerLength = Math.PI * radius;
  const halfLength = cornerLength + straightLength;
  const perimeter = 2 * halfLength;
  const sideOffsets = [0, cornerLength, halfLength, halfLength + cornerLength, perimeter];
  return { strokeWidth, radius, straightLength, perimeter, sideOffsets };
}

/** Each corner and each straight is a quarter of the lap, whatever its length on the map. */
export function convertFractionToOffset(oval: Oval, lapFraction: number): number {
  return scaleLinear([0, 0.25, 0.5, 0.75, 1], oval.sideOffsets)(lapFraction);
}

/** Returns the point at `offset`, and the unit vector from it towards the infield. */
export function locateOffset(oval: Oval, offset: number): { point: Point; inward: Point } {
  const halfLength = oval.perimeter / 2;
  const halfIndex = Math.floor(offset / halfLength);
  const offsetInHalf = offset - halfIndex * halfLength;
  const angle = Math.min(offsetInHalf / oval.radius, Math.PI);
  const offsetInStraight = offsetInHalf - angle * oval.radius;
  // The second half is the first one rotated by 180° about the centre.
  const sign = halfIndex % 2 === 0 ? 1 : -1;
  const x = oval.straightLength / 2 + oval.radius * Math.sin(angle) - offsetInStraight;
  const y = oval.radius * Math.cos(angle);
  return {
    point: { x: MAP_WIDTH / 2 + sign * x, y: MAP_HEIGHT / 2 + sign * y },
    inward: { x: -sign * Math.sin(angle), y: -sign * Math.cos(angle) },
  };
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path along the centre line. Both offsets are between 0 and the perimeter. */
export function createTrackPath(oval: Oval, startOffset: number, endOffset: number): string {
  const formatOffset = (offset: number) => formatPoint(locateOffset(oval, offset).point);
  const commands = pairs(oval.sideOffsets).flatMap(([sideStart, sideEnd], sideIndex) => {
    if (sideEnd <= startOffset || sideStart >= endOffset) {
      return [];
    }
    const target = formatOffset(Math.min(sideEnd, endOffset));
    const isCorner = sideIndex % 2 === 0;
    return isCorner ? `A${oval.radius} ${oval.radius} 0 0 0 ${target}` : `L${target}`;
  });
  return `M${formatOffset(startOffset)}${commands.join('')}`;
}

/** Returns the SVG path of a line across the track at `offset`. */
export function createCrossingPath(oval: Oval, offset: number): string {
  const { point, inward } = locateOffset(oval, offset);
  const halfLength = oval.strokeWidth / 2 + MAP_MARGIN;
  const start = movePoint(point, inward, -halfLength);
  const end = movePoint(point, inward, halfLength);
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}
