import AdminScreen from '../../components/admin/AdminScreen.js';
import AdForm from '../../components/ads/AdForm.js';
import FormSkeleton from '../../components/form/FormSkeleton.js';
import QueryState from '../../components/ui/QueryState.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useEditableAd } from '../../services/adminService.js';

export default function AdEditScreen({ route }) {
  const { t } = useLocale();
  const query = useEditableAd(route.params.id);
  const title = t('admin.ads.edit');
  if (query.data) return <AdForm ad={query.data} title={title} />;
  return (
    <AdminScreen title={title}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </AdminScreen>
  );
}
