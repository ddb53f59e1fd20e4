import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { colors } from '../../theme/index.js';

const ROUND_RECESS = 'M-19 0a19 19 0 1 0 38 0a19 19 0 1 0-38 0';
const HEXAGONAL_RECESS = 'M-21 0l8-12h26l8 12l-8 12h-26Z';

// Each type's socket, centered on the origin. A hole is [x, y, radius]; `slots` is a stroked path.
const SOCKETS = {
  A: { slots: 'M-8-8v16M8-6v12' },
  B: { slots: 'M-8-13v14M8-12v12', holes: [[0, 11, 3.6]] },
  C: {
    recess: 'M-21 0l7-9h28l7 9l-7 9h-28Z',
    holes: [
      [-9, 0, 2.8],
      [9, 0, 2.8],
    ],
  },
  D: {
    holes: [
      [0, -10, 4.2],
      [-9, 9, 2.8],
      [9, 9, 2.8],
    ],
  },
  E: {
    recess: ROUND_RECESS,
    holes: [
      [-9, 1, 3],
      [9, 1, 3],
    ],
    contacts: 'M-1-10a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  },
  F: {
    recess: ROUND_RECESS,
    holes: [
      [-9, 0, 3],
      [9, 0, 3],
    ],
    contacts: 'M0-20v6M0 14v6',
  },
  G: { slots: 'M0-15v11M-15 9h9M6 9h9' },
  H: {
    recess: ROUND_RECESS,
    holes: [
      [-9, -4, 3],
      [9, -4, 3],
      [0, 8, 3],
    ],
  },
  I: { slots: 'M-5-13l-6 9M5-13l6 9M0 4v11' },
  J: {
    recess: HEXAGONAL_RECESS,
    holes: [
      [-10, -1, 2.6],
      [10, -1, 2.6],
      [0, 6, 2.6],
    ],
  },
  K: {
    recess: ROUND_RECESS,
    holes: [
      [-9, -2, 3],
      [9, -2, 3],
    ],
    slots: 'M-2 8a2 2 0 0 0 4 0',
  },
  L: {
    holes: [
      [-12, 0, 3],
      [0, 0, 3],
      [12, 0, 3],
    ],
  },
  M: {
    holes: [
      [0, -11, 5.5],
      [-12, 11, 4.2],
      [12, 11, 4.2],
    ],
  },
  N: {
    recess: HEXAGONAL_RECESS,
    holes: [
      [-10, 0, 2.6],
      [10, 0, 2.6],
      [0, -4, 2.6],
    ],
  },
  O: {
    holes: [
      [-9, -5, 3],
      [9, -5, 3],
      [0, 7, 3],
    ],
  },
};

/** Draws the wall socket of a plug `type`. */
export default function PlugShape({ type, size = 56 }) {
  const { recess, slots, contacts, holes = [] } = SOCKETS[type];
  return (
    <Svg width={size} height={size} viewBox="-28 -28 56 56" aria-hidden>
      <G stroke={colors.border} strokeWidth={1.5} strokeLinejoin="round">
        <Rect x={-27} y={-27} width={54} height={54} rx={13} fill={colors.background} />
        {recess && <Path d={recess} fill={colors.surface} />}
      </G>
      {contacts && <Path d={contacts} fill="none" stroke={colors.iconMuted} strokeWidth={4} />}
      {slots && <Path d={slots} fill="none" stroke={colors.text} strokeWidth={4} />}
      {holes.map(([cx, cy, radius], index) => (
        <Circle key={index} cx={cx} cy={cy} r={radius} fill={colors.text} />
      ))}
    </Svg>
  );
}
