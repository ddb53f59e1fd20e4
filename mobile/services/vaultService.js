import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { useStoreApi } from '../state/storeHooks.js';
import { EMPTY_TRIP_STATE, tripStore } from '../state/tripStore.js';
import { useVault } from '../state/vaultStore.js';
import { DEVICE_QUERY_OPTIONS } from './deviceQueryOptions.js';

const RELOCK_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns a function that asks for biometrics or the passcode, and resolves to its success. */
export function useVaultUnlock() {
  const { t } = useLocale();
  const { unlockVault } = useVault();
  return () => unlockVault(t('vault.prompt'));
}

/** Returns whether the phone has neither biometrics nor a passcode. */
export function useIsDeviceLockMissing() {
  const { deviceLock } = useDevice();
  const { data: isEnrolled } = useQuery({
    queryKey: ['deviceLock'],
    queryFn: () => deviceLock.isEnrolled(),
    ...DEVICE_QUERY_OPTIONS,
  });
  return isEnrolled === false;
}

/** Returns a function that stores a new passport and adds its holder to the trip. */
export function usePassportCreation() {
  const { savePassport } = useVault();
  const store = useStoreApi(tripStore);
  return async (values) => {
    const id = randomUUID();
    await savePassport({ ...values, id });
    const { trip } = store.getState();
    if (trip) store.setState({ trip: { ...trip, travelerIds: [...trip.travelerIds, id] } });
  };
}

/** Copies the passports' ids to the trip store, and removes the travelers that have no passport. */
export function usePassportIdSync() {
  const { isUnlocked, passports } = useVault();
  const store = useStoreApi(tripStore);
  useEffect(() => {
    if (!isUnlocked) return;
    const { trip } = store.getState();
    const passportIds = passports.map(({ id }) => id);
    const travelerIds = trip?.travelerIds.filter((id) => passportIds.includes(id));
    store.setState({ passportIds, trip: trip && { ...trip, travelerIds } });
  }, [store, isUnlocked, passports]);
}

/** Returns a function that erases passports, answers, images and the trip. It needs no unlock. */
export function useVaultErasure() {
  const { eraseVault } = useVault();
  const store = useStoreApi(tripStore);
  return async () => {
    await eraseVault();
    store.setState(EMPTY_TRIP_STATE);
  };
}

/** Hides the vault's screens from the app switcher, and relocks after time in the background. */
export function useVaultProtection() {
  const { application, clock, screen } = useDevice();
  const { screenCount, lockVault } = useVault();
  const hasOpenScreen = screenCount > 0;

  useEffect(() => {
    if (!hasOpenScreen) return undefined;
    screen.setHiddenInAppSwitcher(true);
    return () => {
      screen.setHiddenInAppSwitcher(false);
    };
  }, [screen, hasOpenScreen]);

  // Timers do not run in the background, so the elapsed time is measured on return.
  useEffect(() => {
    let backgroundedAt = null;
    return application.subscribeToForeground((isInForeground) => {
      if (!isInForeground) {
        backgroundedAt ??= clock.now();
      } else if (backgroundedAt) {
        const elapsedMs = clock.now() - backgroundedAt;
        backgroundedAt = null;
        // A negative duration means that the clock was set back.
        if (elapsedMs >= RELOCK_TIMEOUT_MS || elapsedMs < 0) lockVault();
      }
    });
  }, [application, clock, lockVault]);
}
