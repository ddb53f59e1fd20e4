import { DAY_MS } from '@majung/common/rules/dates.js';
import { clearSnapshots } from '../models/reportSnapshotModel.js';
import { sendSuspensionNotice, SUSPENSION_NOTICE_JOB } from '../services/suspensionService.js';

const SNAPSHOT_RETENTION_MS = 90 * DAY_MS;

function clearExpiredSnapshots(_data, { database, clock }) {
  return clearSnapshots(database, new Date(clock.now() - SNAPSHOT_RETENTION_MS));
}

export default [
  { name: SUSPENSION_NOTICE_JOB, handler: sendSuspensionNotice },
  { name: 'clear-expired-report-snapshots', cron: '41 20 * * *', handler: clearExpiredSnapshots },
];
