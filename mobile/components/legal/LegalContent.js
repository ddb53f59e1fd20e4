import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import ScreenIntroduction from '../ui/ScreenIntroduction.js';
import IllustratedHeading from './IllustratedHeading.js';

function SectionCard({ section: { illustration, heading, points } }) {
  const { language } = useLocale();
  return (
    <Card gap="md">
      <IllustratedHeading illustration={illustration} title={heading[language]} />
      {points.map((point) => (
        <Row key={point.en} align="flex-start">
          <AppText color="primaryText" weight="bold" aria-hidden>
            •
          </AppText>
          <AppText style={styles.point}>{point[language]}</AppText>
        </Row>
      ))}
    </Card>
  );
}

/** Draws a document of common/content/legal/, with `children` between its summary and sections. */
export default function LegalContent({
  content: { illustration, headline, summary, sections },
  children,
}) {
  const { language } = useLocale();
  return (
    <>
      <ScreenIntroduction
        illustration={illustration}
        headline={headline[language]}
        description={summary[language]}
      />
      {children}
      {sections.map((section) => (
        <SectionCard key={section.heading.en} section={section} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  point: { flex: 1 },
});
