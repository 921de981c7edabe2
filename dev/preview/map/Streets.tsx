import type { ReactElement } from 'react';

import { type Camera, type Size, toMeters } from './projection';

const MIN_BLOCK_SIZE_PX = 36;
const GRID_ANGLE_DEGREES = -7;
const ROWS_PER_CREEK = 14;
const MAX_METERS_PER_PIXEL_WITH_HOUSES = 2;
const COLORS = { land: '#e7ede4', park: '#d0e7c5', water: '#bfdcee', house: '#d7dfd3' };

/** A row or column of blocks, in pixels from the center of the map. */
type Span = { index: number; start: number; end: number };

/** Returns a repeatable pseudorandom number from 0 to 1. */
function getNoise(first: number, second: number): number {
  const value = Math.sin(first * 12.9898 + second * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

function isAvenue(streetIndex: number): boolean {
  return streetIndex % 3 === 0;
}

/** Divides one axis into uneven spans. The gap before span `index` is street `index`. */
function getSpans(centerPx: number, lengthPx: number, blockPx: number): Span[] {
  const getStreetPosition = (index: number): number =>
    (index + getNoise(index, 1) * 0.4) * blockPx - centerPx;
  const getHalfWidth = (index: number): number => (isAvenue(index) ? 4.5 : 2);
  const firstIndex = Math.floor((centerPx - lengthPx / 2) / blockPx) - 1;
  return Array.from({ length: Math.ceil(lengthPx / blockPx) + 3 }, (_, offset) => {
    const index = firstIndex + offset;
    return {
      index,
      start: getStreetPosition(index) + getHalfWidth(index),
      end: getStreetPosition(index + 1) - getHalfWidth(index + 1),
    };
  });
}

type BlockProps = { column: Span; row: Span; hasHouses: boolean };

function Block({ column, row, hasHouses }: BlockProps): ReactElement {
  const width = column.end - column.start;
  const height = row.end - row.start;
  const noise = getNoise(column.index, row.index);
  const isPark = noise < 0.08;
  // Covering the side street before a block turns two crossings into T-junctions.
  const overlap = noise > 0.65 && !isAvenue(column.index) ? 10 : 0;
  const houseCount = hasHouses && !isPark ? Math.floor(width / 20) : 0;
  return (
    <g transform={`translate(${column.start} ${row.start})`}>
      <rect x={-overlap} width={width + overlap} height={height} rx={3} fill={COLORS.land} />
      {isPark && (
        <rect x={3} y={3} width={width - 6} height={height - 6} rx={7} fill={COLORS.park} />
      )}
      {Array.from({ length: houseCount }, (_, index) =>
        [4, height - 12].map(top => (
          <rect
            key={`${index}:${top}`}
            x={((index + 0.5) * width) / houseCount - 6}
            y={top}
            width={12}
            height={8}
            rx={1.5}
            fill={COLORS.house}
          />
        )),
      )}
    </g>
  );
}

function Creek({ row, columns }: { row: Span; columns: Span[] }): ReactElement {
  const getY = ({ index }: Span): number => row.start + Math.sin(index * 1.1) * 26 + 12;
  const curves = columns.map(
    (column, index) =>
      `${index === 0 ? 'M' : `S${column.start},${getY(column)} `}` +
      `${(column.start + column.end) / 2},${getY(column)}`,
  );
  return <path d={curves.join('')} fill="none" stroke={COLORS.water} strokeWidth={8} />;
}

/** Draws invented city blocks that stay fixed to the ground while the camera moves. */
export function Streets({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const { center, metersPerPixel } = camera;
  const blockPx = 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE_PX * metersPerPixel)) / metersPerPixel;
  const gridCenter = new DOMMatrix()
    .rotate(-GRID_ANGLE_DEGREES)
    .scale(1 / metersPerPixel)
    .transformPoint(toMeters(center, center));
  const diagonalPx = Math.hypot(size.width, size.height);
  const columns = getSpans(gridCenter.x, diagonalPx, blockPx * 1.6);
  const rows = getSpans(gridCenter.y, diagonalPx, blockPx);
  const hasHouses = metersPerPixel <= MAX_METERS_PER_PIXEL_WITH_HOUSES;
  return (
    <g transform={`rotate(${GRID_ANGLE_DEGREES})`}>
      {columns.flatMap(column =>
        rows.map(row => (
          <Block
            key={`${column.index}:${row.index}`}
            column={column}
            row={row}
            hasHouses={hasHouses}
          />
        )),
      )}
      {rows
        .filter(row => !hasHouses && row.index % ROWS_PER_CREEK === 0)
        .map(row => (
          <Creek key={row.index} row={row} columns={columns} />
        ))}
    </g>
  );
}
