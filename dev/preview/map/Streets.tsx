import type { ReactElement } from 'react';

import { type Camera, type Size, toMeters } from './projection';

const MIN_BLOCK_SIZE_PX = 44;
const MAX_METERS_PER_PIXEL_WITH_HOUSES = 2;
const COLORS = { land: '#e7ede4', park: '#cde5c1', water: '#c5dfee', house: '#d8dfd4' };

/** Returns a repeatable pseudorandom number from 0 to 1. */
function hash(first: number, second: number): number {
  const value = Math.sin(first * 12.9898 + second * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

type Span = { index: number; start: number; length: number };

/** Divides one axis of the map into unevenly spaced blocks, in pixels from its center. */
function getSpans(centerPx: number, lengthPx: number, blockPx: number): Span[] {
  const getStart = (index: number): number => (index + hash(index, 1) * 0.4) * blockPx - centerPx;
  const firstIndex = Math.floor((centerPx - lengthPx / 2) / blockPx) - 1;
  return Array.from({ length: Math.ceil(lengthPx / blockPx) + 3 }, (_, offset) => {
    const index = firstIndex + offset;
    return { index, start: getStart(index), length: getStart(index + 1) - getStart(index) };
  });
}

/** Every third street is a wider avenue. */
function getStreetWidth({ index }: Span): number {
  return index % 3 === 0 ? 9 : 4;
}

type BlockProps = { column: Span; row: Span; hasHouses: boolean };

function Block({ column, row, hasHouses }: BlockProps): ReactElement {
  const x = column.start + getStreetWidth(column) / 2;
  const y = row.start + getStreetWidth(row) / 2;
  const width = column.length - (getStreetWidth(column) + 4) / 2 - 2;
  const height = row.length - (getStreetWidth(row) + 4) / 2 - 2;
  const random = hash(column.index, row.index);
  const fill = random < 0.025 ? COLORS.water : random < 0.12 ? COLORS.park : COLORS.land;
  const houseCount = hasHouses && fill === COLORS.land ? Math.floor(width / 20) : 0;
  return (
    <g transform={`translate(${x} ${y})`}>
      <rect width={width} height={height} rx={4} fill={fill} />
      {Array.from({ length: houseCount }, (_, index) =>
        [5, height - 14].map(top => (
          <rect
            key={`${index}:${top}`}
            x={((index + 0.5) * width) / houseCount - 6}
            y={top}
            width={12}
            height={9}
            rx={1.5}
            fill={COLORS.house}
          />
        )),
      )}
    </g>
  );
}

/** Draws invented city blocks that are fixed to the ground. The gaps between them are streets. */
export function Streets({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const { center, metersPerPixel } = camera;
  const blockM = 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE_PX * metersPerPixel));
  const blockPx = blockM / metersPerPixel;
  const centerM = toMeters(center, center);

  const columns = getSpans(centerM.x / metersPerPixel, size.width, blockPx * 1.6);
  const rows = getSpans(centerM.y / metersPerPixel, size.height, blockPx);
  const hasHouses = metersPerPixel <= MAX_METERS_PER_PIXEL_WITH_HOUSES;
  return (
    <g>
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
    </g>
  );
}
