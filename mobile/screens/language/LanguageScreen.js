import { StyleSheet, View } from 'react-native';
import TabScreen from '../../components/app/TabScreen.js';
import PhrasebookSection from '../../components/language/PhrasebookSection.js';
import SavedPhrasesSection from '../../components/language/SavedPhrasesSection.js';
import TranslateSection from '../../components/language/TranslateSection.js';
import PracticeSection from '../../components/practice/PracticeSection.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useTranslateBox } from '../../hooks/useTranslateBox.js';

const SECTIONS = ['translate', 'phrases', 'saved', 'practice'];

export default function LanguageScreen({ navigation, route }) {
  const { t } = useLocale();
  const section = SECTIONS.find((name) => name === route.params?.section) ?? SECTIONS[0];
  const translateBox = useTranslateBox();

  function handleTranslate(text) {
    navigation.setParams({ section: 'translate' });
    translateBox.translateText(text);
  }

  return (
    <TabScreen title={t('tabs.Language')}>
      <UnderlineTabs
        tabs={SECTIONS.map((value) => ({ value, label: t(`languageSections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {/* This section stays mounted, so that a return to it does not play the result again. */}
      <View style={section === 'translate' ? styles.visibleSection : styles.hiddenSection}>
        <TranslateSection translateBox={translateBox} />
      </View>
      {section === 'phrases' && <PhrasebookSection onTranslate={handleTranslate} />}
      {section === 'saved' && <SavedPhrasesSection />}
      {section === 'practice' && <PracticeSection />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  visibleSection: { flex: 1 },
  hiddenSection: { display: 'none' },
});
