import { useQuery, useMutation } from '@tanstack/react-query';
import { useDevice } from '../contexts/AppContext.js';
import { useMediaPicker } from '../hooks/useMediaPicker.js';
import { useVault } from '../state/vaultStore.js';
import { showErrorToast } from '../utils/toasts.js';
import { DEVICE_QUERY_OPTIONS } from './deviceQueryOptions.js';
import { useVaultUnlock } from './vaultService.js';

const MAX_IMAGE_SIDE = 2000;

/** Returns a query of the decrypted image's data URI, which leaves memory with its component. */
export function useConfirmationImage(imagePath) {
  const { readImageUri } = useVault();
  return useQuery({
    queryKey: ['confirmationImage', imagePath],
    queryFn: () => readImageUri(imagePath),
    ...DEVICE_QUERY_OPTIONS,
    gcTime: 0,
  });
}

/** The picker and the converter each leave an unencrypted copy in the cache, which this deletes. */
async function readPickedImage({ mediaPicker, fileSystem }, asset) {
  const temporaryUris = [asset.uri];
  try {
    const jpeg = await mediaPicker.convertToJpeg(asset, MAX_IMAGE_SIDE);
    temporaryUris.push(jpeg.uri);
    return await fileSystem.readUri(jpeg.uri);
  } finally {
    for (const uri of temporaryUris) await fileSystem.deleteUri(uri);
  }
}

/** `importImage` picks a photo and stores it as the confirmation of a form filed for `arrivalDate`. */
export function useConfirmationImport(declarationKey, arrivalDate) {
  const device = useDevice();
  const { pickMedia, isPermissionDenied } = useMediaPicker();
  const { saveImage, updateDeclaration } = useVault();
  const unlockVault = useVaultUnlock();

  async function importImage() {
    const [asset] = await pickMedia();
    if (!asset) return;
    const bytes = await readPickedImage(device, asset);
    // Android's picker puts the app in the background, where the vault may have relocked.
    if (!(await unlockVault())) return;
    const imagePath = await saveImage(bytes);
    await updateDeclaration(declarationKey, { imagePath, filedArrivalDate: arrivalDate });
  }

  const { mutate, isPending } = useMutation({ mutationFn: importImage, onError: showErrorToast });
  return { importImage: mutate, isPending, isPermissionDenied };
}
