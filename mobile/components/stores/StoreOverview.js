import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useDistanceLabel } from '../../hooks/useDistanceLabel.js';
import { useLocale } from '../../hooks/useLocale.js';
import Sheet from '../../modals/Sheet.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { describeDeliveryTerms, describeStoreKind } from '../../utils/storeLabels.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import OpeningStatus from './OpeningStatus.js';
import ServiceTags from './ServiceTags.js';
import StoreContactButtons from './StoreContactButtons.js';
import StorePhoto from './StorePhoto.js';
import WeeklyHours from './WeeklyHours.js';

function FactRow({ icon, children }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="textSecondary" />
      {children}
    </Row>
  );
}

function PromotionBanner({ promotion }) {
  const { t, formatDate } = useLocale();
  return (
    <LinearGradient colors={gradients.peach} style={styles.promotion}>
      <Illustration name="megaphone" size={36} />
      <Column gap="xxs" flex={1}>
        <AppText variant="bodyStrong">{promotion.text}</AppText>
        <AppText variant="caption">
          {t('stores.promotionUntil', { date: formatDate(promotion.endDate, 'monthDay') })}
        </AppText>
      </Column>
    </LinearGradient>
  );
}

/** The top of a store's page: its photo, facts, promotion and ways to get in touch. */
export default function StoreOverview({ business }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hoursSheet = useDisclosure();
  const distance = useDistanceLabel(business);
  const { id, name, description, address, phone, offers, promotion } = business;
  const facts = [
    ['location-outline', address],
    ['call-outline', phone && formatPhoneNumber(phone)],
    ['bicycle-outline', offers.delivery && describeDeliveryTerms(t, business)],
  ].filter(([, text]) => text);

  return (
    <View>
      <StorePhoto business={business} />
      <Column gap="md" style={styles.body}>
        <Column gap="xxs">
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinLabels([describeStoreKind(t, business), distance])}
          </AppText>
        </Column>
        <ServiceTags offers={offers} />
        {Boolean(description) && <AppText>{description}</AppText>}
        <Column>
          <Touchable
            accessibilityHint={t('stores.hours')}
            hitSlop={spacing.md}
            onPress={hoursSheet.open}
          >
            <FactRow icon="time-outline">
              <OpeningStatus business={business} variant="bodyStrong" />
              <Icon name="chevron-down" size={16} color="textSecondary" />
            </FactRow>
          </Touchable>
          {facts.map(([icon, text]) => (
            <FactRow key={icon} icon={icon}>
              <AppText color="textSecondary" selectable style={styles.fact}>
                {text}
              </AppText>
            </FactRow>
          ))}
        </Column>
        <Row>
          <StoreContactButtons business={business} ownerId={business.ownerId} />
          {offers.reservation && (
            <Button
              isSmall
              flex={1}
              variant="dark"
              label={t('stores.reserve')}
              onPress={() => navigation.navigate('ReservationForm', { id })}
            />
          )}
        </Row>
        {promotion && <PromotionBanner promotion={promotion} />}
      </Column>
      {hoursSheet.isOpen && (
        <Sheet title={t('stores.hours')} onClose={hoursSheet.close}>
          <WeeklyHours business={business} />
          <AppText variant="caption" color="textSecondary">
            {t('stores.localTimeNote')}
          </AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, borderBottomWidth: spacing.sm, borderColor: colors.background },
  fact: { flex: 1 },
  promotion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
