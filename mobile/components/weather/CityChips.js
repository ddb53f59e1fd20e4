import { useRef } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import Chip from '../ui/Chip.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';

/** Scrolls to the selected city when it is laid out, as after it has been added. */
export default function CityChips({ cities, selectedId, onSelect }) {
  const { language } = useLocale();
  const scrollerRef = useRef(null);

  function handleSelectedLayout(event) {
    scrollerRef.current?.scrollTo({ x: Math.max(event.nativeEvent.layout.x - 2 * spacing.xxl, 0) });
  }

  return (
    <HorizontalScroller ref={scrollerRef}>
      {cities.map(({ id, name }) => (
        <View key={id} onLayout={(event) => id === selectedId && handleSelectedLayout(event)}>
          <Chip
            label={name[language]}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </HorizontalScroller>
  );
}
