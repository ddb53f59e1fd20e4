// One tile of an endless fictional city. Shapes depend only on grid coordinates, so tiles join up.
import { memo } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

const BLOCK_SIZE = 64;
const BLOCKS_PER_TILE = 8;
export const TILE_SIZE = BLOCK_SIZE * BLOCKS_PER_TILE;
// Distortion moves a grid point by less than this many blocks.
const MARGIN_BLOCK_COUNT = 2;
const AVENUE_INTERVAL = 5;
const RIVER_INTERVAL = 2 * BLOCKS_PER_TILE;

const PALETTE = {
  land: '#EEF0EE',
  building: '#E0E4E5',
  commercialLand: '#FBF0DE',
  commercialBuilding: '#F2E2C6',
  park: '#C8E9C9',
  tree: '#A6D8AC',
  street: '#FFFFFF',
  avenue: '#FFE9A8',
  avenueEdge: '#F0CF7A',
  water: '#A5D8F3',
};
const PARCEL_OFFSETS = [
  [0.16, 0.16],
  [0.54, 0.16],
  [0.16, 0.54],
  [0.54, 0.54],
];

/** Returns a number in [0, 1) that is constant for its arguments. */
function hashCoordinates(column, row) {
  const value = Math.sin(column * 127.1 + row * 311.7 + 4) * 43758.5453;
  return value - Math.floor(value);
}

function distortPoint([column, row]) {
  return [
    (column + 0.9 * Math.sin(row / 4.1) + 0.22 * Math.sin(column * 1.7)) * BLOCK_SIZE,
    (row - 0.9 * Math.sin(column / 4.7) + 0.22 * Math.sin(row * 2.3)) * BLOCK_SIZE,
  ];
}

const buildPath = (gridPoints) => `M${gridPoints.map(distortPoint).join('L')}`;

function buildRectanglePath(left, top, width, height) {
  const [right, bottom] = [left + width, top + height];
  return `${buildPath([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ])}Z`;
}

function listGridCoordinates(tileIndex, step = 1) {
  const start = tileIndex * BLOCKS_PER_TILE - MARGIN_BLOCK_COUNT;
  const length = (BLOCKS_PER_TILE + 2 * MARGIN_BLOCK_COUNT) / step + 1;
  return Array.from({ length }, (_, index) => start + index * step);
}

function Block({ column, row }) {
  const landUse = hashCoordinates(column, row);
  const parcels = PARCEL_OFFSETS.map(([left, top]) => [column + left, row + top]);
  const outline = {
    d: buildRectanglePath(column, row, 1, 1),
    stroke: PALETTE.street,
    strokeWidth: 6,
  };

  if (landUse < 0.12) {
    return (
      <G>
        <Path {...outline} fill={PALETTE.park} />
        {parcels.map(([left, top], index) => {
          const variation = hashCoordinates(left, top);
          const [cx, cy] = distortPoint([left + 0.05 + variation * 0.2, top + 0.15]);
          return <Circle key={index} cx={cx} cy={cy} r={4 + variation * 4} fill={PALETTE.tree} />;
        })}
      </G>
    );
  }

  const isCommercial = landUse > 0.8;
  const getSideLength = (a, b) => 0.2 + hashCoordinates(a, b) * 0.13;
  const buildingPaths = parcels
    .filter(([left, top]) => hashCoordinates(left, top) > 0.2)
    .map(([left, top]) =>
      buildRectanglePath(left, top, getSideLength(left, top), getSideLength(top, left)),
    );
  return (
    <G>
      <Path {...outline} fill={isCommercial ? PALETTE.commercialLand : PALETTE.land} />
      <Path
        d={buildingPaths.join('')}
        fill={isCommercial ? PALETTE.commercialBuilding : PALETTE.building}
      />
    </G>
  );
}

function buildRiverPath(tileX, tileY) {
  const baseColumn =
    Math.round(((tileX + 0.5) * BLOCKS_PER_TILE) / RIVER_INTERVAL) * RIVER_INTERVAL;
  const getColumn = (row) => baseColumn - 1.9 + 1.3 * Math.sin(row / 2.2);
  return buildPath(listGridCoordinates(tileY, 0.25).map((row) => [getColumn(row), row]));
}

function buildAvenuePath(columns, rows) {
  const isAvenue = (coordinate) => (coordinate - 2) % AVENUE_INTERVAL === 0;
  return [
    ...columns.filter(isAvenue).map((column) => rows.map((row) => [column, row])),
    ...rows.filter(isAvenue).map((row) => columns.map((column) => [column, row])),
  ]
    .map(buildPath)
    .join('');
}

function DrawnTile({ tileX, tileY }) {
  const [columns, rows] = [listGridCoordinates(tileX), listGridCoordinates(tileY)];
  const [left, top] = [tileX * TILE_SIZE, tileY * TILE_SIZE];
  const riverPath = buildRiverPath(tileX, tileY);
  const avenuePath = buildAvenuePath(columns, rows);
  return (
    <Svg
      width={TILE_SIZE}
      height={TILE_SIZE}
      viewBox={`${left} ${top} ${TILE_SIZE} ${TILE_SIZE}`}
      style={{ position: 'absolute', left, top }}
    >
      {columns.flatMap((column) =>
        rows.map((row) => <Block key={`${column},${row}`} column={column} row={row} />),
      )}
      <G fill="none" strokeLinejoin="round">
        <Path d={riverPath} stroke={PALETTE.street} strokeWidth={76} />
        <Path d={riverPath} stroke={PALETTE.park} strokeWidth={64} />
        <Path d={riverPath} stroke={PALETTE.water} strokeWidth={48} />
        <Path d={avenuePath} stroke={PALETTE.avenueEdge} strokeWidth={12} />
        <Path d={avenuePath} stroke={PALETTE.avenue} strokeWidth={9} />
      </G>
    </Svg>
  );
}

export default memo(DrawnTile);
