import { isAppPath } from '@majung/common/schemas/adSchemas.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useLocale } from '../../hooks/useLocale.js';
import ActionSheet from '../../modals/ActionSheet.js';
import ReportSheet from '../../modals/ReportSheet.js';
import { useAd } from '../../services/adService.js';
import AdCard from './AdCard.js';

/** An ad for `placement`. Without one it renders nothing, so pass any margin in `style`. */
export default function AdBanner({ placement, style }) {
  const { t } = useLocale();
  const ad = useAd(placement);
  const openLink = useLinkOpener();
  const { openUrl } = useExternalActions();
  const optionsSheet = useDisclosure();
  const reportSheet = useDisclosure();
  if (!ad) return null;

  const openTarget = isAppPath(ad.targetUrl) ? openLink : openUrl;

  return (
    <>
      <AdCard
        ad={ad}
        style={style}
        onPress={() => openTarget(ad.targetUrl)}
        onOptionsPress={optionsSheet.open}
      />
      {optionsSheet.isOpen && (
        <ActionSheet
          title={t('ads.options')}
          actions={[{ icon: 'flag-outline', title: t('ads.report'), onPress: reportSheet.open }]}
          onClose={optionsSheet.close}
        />
      )}
      {reportSheet.isOpen && (
        <ReportSheet targetType="ad" targetId={ad.id} onClose={reportSheet.close} />
      )}
    </>
  );
}
