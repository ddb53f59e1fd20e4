import { Pressable, View } from 'react-native';

/** A pin is a button named by its title. `fireEvent(map, 'mapPress', { lat, lng })` taps the map. */
export default function TestMap({ center, pins, areas, onPinPress, onPress }) {
  return (
    <View testID="map" center={center} pins={pins} areas={areas} onMapPress={onPress}>
      {pins.map(({ id, title, isSelected }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          aria-selected={isSelected}
          onPress={() => onPinPress(id)}
        />
      ))}
    </View>
  );
}
