import { formatMoney } from '@majung/common/rules/money.js';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePaymentQr } from '../../services/orderService.js';
import { sizes } from '../../theme/index.js';
import { showErrorToast, showToast } from '../../utils/toasts.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import QueryState from '../ui/QueryState.js';
import Skeleton from '../ui/Skeleton.js';

const TEMPORARY_QR_PATH = 'payment-qr.png';
const QR_SIZE = 208;

/** Resolves to whether the user allowed the image into their photos. */
async function saveQrImage({ fileSystem, photoLibrary }, pngBase64) {
  if ((await photoLibrary.requestPermission()) !== 'granted') return false;
  const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
  await fileSystem.writeBytes(TEMPORARY_QR_PATH, bytes);
  await photoLibrary.saveImage(fileSystem.getUri(TEMPORARY_QR_PATH));
  await fileSystem.deleteFile(TEMPORARY_QR_PATH);
  return true;
}

function QrSkeleton() {
  return (
    <Column gap="md" align="center">
      <Skeleton width="36%" height={12} />
      <Skeleton width="28%" height={22} />
      <Skeleton width={QR_SIZE} height={QR_SIZE} />
      <Skeleton width="80%" height={12} />
      <Skeleton height={sizes.button} radius="pill" />
    </Column>
  );
}

export default function PaymentQrCard({ order }) {
  const { t } = useLocale();
  const device = useDevice();
  const query = usePaymentQr(order.id);
  const saving = useMutation({
    mutationFn: (pngBase64) => saveQrImage(device, pngBase64),
    onSuccess: (isSaved) => isSaved && showToast(t('payments.qrSaved')),
    onError: showErrorToast,
  });

  return (
    <Card gap="md">
      <QueryState
        isCompact
        query={query}
        skeleton={<QrSkeleton />}
        errorTitle={t('payments.qrErrorTitle')}
      >
        {({ scheme, pngBase64 }) => (
          <>
            <Column gap="xxs" align="center">
              <AppText variant="captionStrong" color="primaryText">
                {t('payments.qrTitle', { scheme: t(`payments.schemes.${scheme}`) })}
              </AppText>
              <AppText variant="title" isNumeric selectable>
                {formatMoney(order.total, order.currency)}
              </AppText>
              <Image
                alt={t('payments.qrLabel')}
                source={{ uri: `data:image/png;base64,${pngBase64}` }}
                style={styles.qr}
              />
              <AppText variant="caption" color="textSecondary" align="center">
                {t('payments.qrSteps')}
              </AppText>
            </Column>
            {scheme === 'laoQr' && <Notice message={t('payments.typeAmount')} />}
            {saving.data === false && (
              <PermissionNotice message={t('payments.photoPermissionDenied')} />
            )}
            <Button
              icon="download-outline"
              label={t('payments.saveQr')}
              isLoading={saving.isPending}
              onPress={() => saving.mutate(pngBase64)}
            />
          </>
        )}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({ qr: { width: QR_SIZE, height: QR_SIZE } });
