import { useOutboxWorker } from '../services/chatOutboxService.js';
import { useSocketConnection } from '../services/socketService.js';
import { useChatCacheSync } from './useChatCacheSync.js';
import { useLocalNotifications } from './useLocalNotifications.js';
import { useOrderCacheSync } from './useOrderCacheSync.js';

/** Runs the socket and what depends on it on every screen. */
export function useSocketTasks() {
  useSocketConnection();
  useChatCacheSync();
  useOrderCacheSync();
  useOutboxWorker();
  useLocalNotifications();
}
