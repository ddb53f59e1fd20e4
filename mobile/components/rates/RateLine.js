import { countDaysBetween } from '@majung/common/rules/dates.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Polyline, Svg } from 'react-native-svg';
import { colors } from '../../theme/index.js';

const STROKE_WIDTH = 2;

/** Points are spaced by date, so that a day without a rate leaves a gap of the right width. */
function buildPoints(history, width, height) {
  const rates = history.map(({ rate }) => rate);
  const highestRate = Math.max(...rates);
  const rateRange = highestRate - Math.min(...rates);
  const firstDate = history[0].date;
  const dayCount = countDaysBetween(firstDate, history.at(-1).date);
  const scaleFraction = (fraction, length) => STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH);
  return history
    .map(({ date, rate }) => [
      scaleFraction(countDaysBetween(firstDate, date) / dayCount, width),
      scaleFraction(rateRange === 0 ? 0.5 : (highestRate - rate) / rateRange, height),
    ])
    .join(' ');
}

/** Draws `history` across the available width. `color` and `fillColor` are color names. */
export default function RateLine({ history, height, color, fillColor, style }) {
  const [width, setWidth] = useState(0);
  const points = width > 0 && history.length > 1 && buildPoints(history, width, height);
  return (
    <View
      style={[{ height }, style]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {points && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {fillColor && (
            <Polygon
              points={`${STROKE_WIDTH},${height} ${points} ${width - STROKE_WIDTH},${height}`}
              fill={colors[fillColor]}
            />
          )}
          <Polyline
            points={points}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
