import IconButton from '@majung/mobile/components/ui/IconButton.js';
import Tag from '@majung/mobile/components/ui/Tag.js';
import { colors, radii, shadows, spacing } from '@majung/mobile/theme/index.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DrawnPin from './DrawnPin.js';
import DrawnTile, { TILE_SIZE } from './DrawnTile.js';
import { convertMetersToPixels, projectPosition, unprojectPoint } from './mercator.js';

const MAX_TAP_DISTANCE = 6;
const MIN_ZOOM = 5;
const MAX_ZOOM = 19;

function listTileIndexes(start, length) {
  const firstIndex = Math.floor(start / TILE_SIZE);
  const tileCount = Math.ceil((start + length) / TILE_SIZE) - firstIndex;
  return Array.from({ length: tileCount }, (_, index) => firstIndex + index);
}

/** Layer coordinates are pixels from `center`. */
function PannableMap({ center, zoom: initialZoom, pins, areas, onPinPress, onPress, size }) {
  const [zoom, setZoom] = useState(initialZoom);
  const [pan, setPan] = useState({ x: 0, y: 0 });
  const dragStartRef = useRef(null);
  const origin = projectPosition(center, zoom);
  const left = Math.round(size.width / 2 + pan.x);
  const top = Math.round(size.height / 2 + pan.y);

  function toLayerPoint(position) {
    const { x, y } = projectPosition(position, zoom);
    return { x: x - origin.x, y: y - origin.y };
  }

  function getAreaStyle(area) {
    const { x, y } = toLayerPoint(area);
    const radius = convertMetersToPixels(area.radiusMeters, area.lat, zoom);
    return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  }

  function changeZoom(step) {
    setZoom(zoom + step);
    setPan({ x: pan.x * 2 ** step, y: pan.y * 2 ** step });
  }

  function handleGrant({ nativeEvent: { pageX, pageY } }) {
    dragStartRef.current = { pageX, pageY, ...pan };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }) {
    const start = dragStartRef.current;
    setPan({ x: start.x + pageX - start.pageX, y: start.y + pageY - start.pageY });
  }

  function handleRelease({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    const start = dragStartRef.current;
    if (Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_TAP_DISTANCE) return;
    onPress(
      unprojectPoint({ x: origin.x + locationX - left, y: origin.y + locationY - top }, zoom),
    );
  }

  return (
    <>
      <View
        style={styles.surface}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
      >
        <View dataSet={{ pannable: true }} style={{ position: 'absolute', left, top }}>
          {listTileIndexes(-left, size.width).flatMap((tileX) =>
            listTileIndexes(-top, size.height).map((tileY) => (
              <DrawnTile key={`${tileX},${tileY}`} tileX={tileX} tileY={tileY} />
            )),
          )}
          {areas.map((area) => (
            <View key={area.id} style={[styles.area, getAreaStyle(area)]} />
          ))}
          {pins.map((pin) => (
            <DrawnPin
              key={pin.id}
              point={toLayerPoint(pin)}
              title={pin.title}
              isSelected={pin.isSelected}
              onPress={() => onPinPress(pin.id)}
            />
          ))}
        </View>
      </View>
      <View style={styles.zoomControls}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
      </View>
    </>
  );
}

/** Stands in for Google's map view. Pins and taps have true coordinates; the streets are fictional. */
export default function PreviewMap(mapProps) {
  const { center, zoom } = mapProps;
  const [size, setSize] = useState(null);
  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <PannableMap key={`${center.lat},${center.lng},${zoom}`} size={size} {...mapProps} />
      )}
      <Tag label="Preview map" tone="neutral" style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'clip', cursor: 'grab', touchAction: 'none', userSelect: 'none' },
  area: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: '50%',
    borderColor: colors.primaryText,
    backgroundColor: `${colors.primary}33`,
  },
  zoomControls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  attribution: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
});
