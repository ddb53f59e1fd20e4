import AdminScreen from '../../components/admin/AdminScreen.js';
import AdForm from '../../components/ads/AdForm.js';
import Column from '../../components/ui/Column.js';
import QueryState from '../../components/ui/QueryState.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import Skeleton from '../../components/ui/Skeleton.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useEditableAd } from '../../services/adminService.js';

const SKELETON_LABEL_WIDTHS = ['30%', '45%', '28%', '42%', '20%'];

function AdFormSkeleton() {
  return (
    <ScreenScrollView gap="lg">
      <Skeleton height={80} radius="card" />
      {SKELETON_LABEL_WIDTHS.map((labelWidth) => (
        <Column key={labelWidth}>
          <Skeleton width={labelWidth} />
          <Skeleton height={50} radius="card" />
        </Column>
      ))}
    </ScreenScrollView>
  );
}

export default function AdEditScreen({ route }) {
  const { t } = useLocale();
  const query = useEditableAd(route.params.id);
  const title = t('admin.ads.edit');
  if (query.data) return <AdForm ad={query.data} title={title} />;
  return (
    <AdminScreen title={title}>
      <QueryState query={query} skeleton={<AdFormSkeleton />} />
    </AdminScreen>
  );
}
