import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import OptionField from '../../components/form/OptionField.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Flag from '../../components/ui/Flag.js';
import Icon from '../../components/ui/Icon.js';
import Row from '../../components/ui/Row.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import Touchable from '../../components/ui/Touchable.js';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOnboardingExit } from '../../hooks/useOnboardingExit.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useSettings } from '../../state/settingsStore.js';
import { colors, radii, spacing } from '../../theme/index.js';

// Below this height, tall tiles would push the home country off the screen.
const SHORT_WINDOW_HEIGHT = 700;

export default function CountrySetupScreen({ navigation, route }) {
  const { t } = useLocale();
  const { homeCountry, currentCountry } = useSettings();
  const updateSettings = useSettingsUpdate();
  const exitOnboarding = useOnboardingExit();
  const destinationOptions = useCountryOptions(DESTINATION_COUNTRY_CODES);
  const homeOptions = useCountryOptions();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  function handleContinue() {
    const method = route.params.signInMethod;
    if (method) navigation.navigate('SignIn', { method });
    else exitOnboarding();
  }

  return (
    <Screen
      title={t('countrySetup.title')}
      background="surface"
      footer={<Button label={t('common.continue')} onPress={handleContinue} />}
    >
      <ScreenScrollView gap="lg">
        <ScreenIntroduction
          illustration="airplane-departure"
          headline={t('countrySetup.headline')}
          description={t('countrySetup.description')}
        />
        <Row wraps gap="md" role="radiogroup">
          {destinationOptions.map(({ value, label }) => {
            const isSelected = value === currentCountry;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => updateSettings({ currentCountry: value })}
                style={[
                  styles.tile,
                  isCompact && styles.compactTile,
                  isSelected && styles.selectedTile,
                ]}
              >
                <Flag countryCode={value} size={isCompact ? 28 : 48} />
                <AppText variant="subheading">{label}</AppText>
                {isSelected && !isCompact && (
                  <Icon name="checkmark-circle" style={styles.checkMark} />
                )}
              </Touchable>
            );
          })}
        </Row>
        <OptionField
          label={t('account.homeCountry')}
          hint={t('countrySetup.homeHint')}
          options={homeOptions}
          value={homeCountry}
          onChange={(value) => updateSettings({ homeCountry: value })}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  compactTile: { flexDirection: 'row', padding: spacing.sm },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
