import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../theme/index.js';

const AREA_FILL_COLOR = `${colors.primary}33`;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function GoogleMapView({ center: { lat, lng }, zoom, pins, areas, onPinPress, onPress }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState({
    center: toCoordinate({ lat, lng }),
    zoom,
    heading: 0,
    pitch: 0,
  });

  useEffect(() => {
    if (isReady) mapRef.current.animateCamera({ center: toCoordinate({ lat, lng }), zoom });
  }, [isReady, lat, lng, zoom]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A marker's press event bubbles to the map.
    if (action !== 'marker-press') onPress({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      userInterfaceStyle="light"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {areas.map((area) => (
        <Circle
          key={area.id}
          center={toCoordinate(area)}
          radius={area.radiusMeters}
          fillColor={AREA_FILL_COLOR}
          strokeColor={colors.primaryText}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toCoordinate(pin)}
          title={pin.title}
          pinColor={pin.isSelected ? colors.danger : colors.primary}
          zIndex={Number(pin.isSelected)}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </NativeMapView>
  );
}

export const map = {
  // Without a key, the config plugin omits the Google Maps SDK on iOS, and on Android the manifest
  // entry without which the SDK throws. Expo Go includes the SDK, with its own key, on Android only.
  isAvailable: isRunningInExpoGo()
    ? Platform.OS === 'android'
    : Constants.expoConfig.extra.hasGoogleMapsKey,
  MapView: GoogleMapView,
};
