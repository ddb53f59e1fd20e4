import {
  useFilingReminder,
  useReminderCancellation,
} from '../../services/filingReminderService.js';
import { useTripStatus, useTripSummarySync } from '../../services/tripService.js';
import { usePassportIdSync, useVaultProtection } from '../../services/vaultService.js';
import { useTrip } from '../../state/tripStore.js';

function TripTasks() {
  const status = useTripStatus();
  useTripSummarySync(status);
  useFilingReminder(status);
  return null;
}

/** The background work of the vault and the trip. Without a trip it requests no country content. */
export default function EntryTasks() {
  const hasTrip = useTrip() !== null;
  useVaultProtection();
  usePassportIdSync();
  useReminderCancellation(!hasTrip);
  return hasTrip ? <TripTasks /> : null;
}
