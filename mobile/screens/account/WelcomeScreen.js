import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import WelcomeArtwork from '../../components/account/WelcomeArtwork.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Chip from '../../components/ui/Chip.js';
import Column from '../../components/ui/Column.js';
import Logo from '../../components/ui/Logo.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useCapabilities } from '../../services/capabilityService.js';
import { colors, gradients, spacing } from '../../theme/index.js';
import { APP_LANGUAGE_OPTIONS } from '../../utils/appLanguageOptions.js';

const MAX_ARTWORK_SIZE = 240;
const MIN_ARTWORK_SIZE = 120;
/** The height of everything on the screen except the artwork. */
const CONTENT_HEIGHT = 510;

export default function WelcomeScreen({ navigation }) {
  const { t, language } = useLocale();
  const insets = useSafeAreaInsets();
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const artworkSize = Math.min(availableHeight - CONTENT_HEIGHT, MAX_ARTWORK_SIZE);
  const { hasPhoneSignIn } = useCapabilities();
  const updateSettings = useSettingsUpdate();
  const languageSheet = useDisclosure();

  const startOnboarding = (signInMethod) => navigation.navigate('CountrySetup', { signInMethod });

  return (
    <LinearGradient colors={gradients.welcome} style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <Chip
          icon="globe-outline"
          label={APP_LANGUAGE_OPTIONS.find(({ value }) => value === language).label}
          onPress={languageSheet.open}
          style={styles.languageChip}
        />
        <Column align="center" justify="space-evenly" gap="lg" style={styles.introduction}>
          <Logo size={50} />
          {artworkSize >= MIN_ARTWORK_SIZE && <WelcomeArtwork size={artworkSize} />}
          <Column>
            <AppText variant="headline" color="onPrimary" align="center" role="heading">
              {t('welcome.headline')}
            </AppText>
            <AppText color="onPrimary" align="center">
              {t('welcome.description')}
            </AppText>
          </Column>
        </Column>
        <Column>
          <Button
            variant="dark"
            icon="mail-outline"
            label={t('welcome.email')}
            onPress={() => startOnboarding('email')}
          />
          {hasPhoneSignIn && (
            <Button
              variant="light"
              icon="call-outline"
              label={t('welcome.phone')}
              onPress={() => startOnboarding('phone')}
            />
          )}
          <Button variant="text" label={t('welcome.guest')} onPress={() => startOnboarding(null)} />
        </Column>
      </ScrollView>
      {languageSheet.isOpen && (
        <OptionSheet
          title={t('account.appLanguage')}
          options={APP_LANGUAGE_OPTIONS}
          value={language}
          onSelect={(value) => updateSettings({ language: value })}
          onClose={languageSheet.close}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.sheet },
  languageChip: { alignSelf: 'flex-end', borderWidth: 0, backgroundColor: colors.translucentLight },
  introduction: { flexGrow: 1, paddingBottom: spacing.xl, paddingHorizontal: spacing.lg },
});
