import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

export default function GuestCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card gap="md">
      <Row gap="md">
        <Illustration name="waving-hand" size={56} />
        <Column gap="xxs" flex={1}>
          <AppText variant="heading">{t('me.guestTitle')}</AppText>
          <AppText color="textSecondary">{t('me.guestMessage')}</AppText>
        </Column>
      </Row>
      <Button isSmall label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
