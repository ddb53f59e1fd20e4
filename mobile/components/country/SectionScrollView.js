import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCountryContentQuery } from '../../services/countryService.js';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import UnderlineTabs from '../ui/UnderlineTabs.js';

/** A section's tab is selected once the section is within this distance of the top. */
const SELECTION_THRESHOLD = 80;

/**
 * One page of country content, under tabs that scroll to each of its `sections`. A section is
 * `{ value, label, content }`, or false to omit it.
 */
export default function SectionScrollView({ sections }) {
  const shownSections = sections.filter(Boolean);
  const { refetch } = useCountryContentQuery();
  const scrollViewRef = useRef(null);
  const heightsRef = useRef({});
  const [selectedValue, setSelectedValue] = useState(shownSections[0].value);

  function getSectionOffset(sectionValue) {
    const index = shownSections.findIndex(({ value }) => value === sectionValue);
    return shownSections
      .slice(0, index)
      .reduce((offset, { value }) => offset + heightsRef.current[value], 0);
  }

  function handleSectionLayout(value, { height }) {
    heightsRef.current[value] = height;
  }

  function handleTabChange(value) {
    setSelectedValue(value);
    scrollViewRef.current.scrollTo({ y: getSectionOffset(value) });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { y } = contentOffset;
    // The last section can be too short to reach the top.
    const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
    const reachedSections = shownSections.filter(
      ({ value }) => isAtEnd || getSectionOffset(value) <= Math.max(y, 0) + SELECTION_THRESHOLD,
    );
    setSelectedValue(reachedSections.at(-1).value);
  }

  return (
    <>
      <UnderlineTabs tabs={shownSections} value={selectedValue} onChange={handleTabChange} />
      <ScreenScrollView
        ref={scrollViewRef}
        gap="none"
        contentContainerStyle={styles.content}
        onRefresh={refetch}
        onScroll={handleScroll}
      >
        {shownSections.map(({ value, content }) => (
          <Column
            key={value}
            gap="md"
            style={styles.section}
            onLayout={(event) => handleSectionLayout(value, event.nativeEvent.layout)}
          >
            {content}
          </Column>
        ))}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  section: { paddingTop: spacing.md },
});
