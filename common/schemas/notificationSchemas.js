import { z } from 'zod';

/** Without `sequenceNumber`, every entry is marked as read. */
export const notificationsReadSchema = z.object({
  sequenceNumber: z.int().min(0).default(Number.MAX_SAFE_INTEGER),
});
