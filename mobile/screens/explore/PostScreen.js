import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ReelHeader from '../../components/explore/ReelHeader.js';
import ReelItem from '../../components/explore/ReelItem.js';
import ReelSkeleton from '../../components/explore/ReelSkeleton.js';
import { reelStyles } from '../../components/explore/reelStyles.js';
import CacheAgeBanner from '../../components/ui/CacheAgeBanner.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import QueryState from '../../components/ui/QueryState.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { usePost } from '../../services/postService.js';
import { spacing } from '../../theme/index.js';

export default function PostScreen({ navigation, route }) {
  const { t } = useLocale();
  const { position } = usePosition();
  const query = usePost(route.params.id);

  return (
    <View style={[reelStyles.screen, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <QueryState
        query={query}
        isOnDark
        showsCacheAge={false}
        skeleton={<ReelSkeleton />}
        errorTitle={t('post.errorTitle')}
      >
        {(post) => (
          <ReelItem
            isActive
            post={post}
            position={position}
            opensComments={route.params.section === 'comments'}
            onRemoved={navigation.goBack}
          />
        )}
      </QueryState>
      <ReelHeader>
        <HeaderButton
          icon="chevron-back"
          color="onDark"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
        {query.error?.code !== 'NOT_FOUND' && <CacheAgeBanner query={query} />}
      </ReelHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  backButton: { margin: spacing.xs },
});
