import { commentTextSchema } from '@majung/common/schemas/commentSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useAccount } from '../../state/storeHooks.js';
import TextComposer from '../form/TextComposer.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';

export default function CommentComposer({ targetId, onSend }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const account = useAccount();

  if (!account) {
    return (
      <Button
        isSmall
        label={t('comments.signIn')}
        onPress={() => navigation.navigate('SignIn', { reason: t('comments.guestReason') })}
      />
    );
  }
  return (
    <TextComposer
      targetId={targetId}
      schema={commentTextSchema}
      label={t('comments.placeholder')}
      sendLabel={t('comments.send')}
      leading={<Avatar user={account} />}
      onSend={onSend}
    />
  );
}
