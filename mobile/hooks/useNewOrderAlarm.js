import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useOrderQueue } from '../services/businessConsoleService.js';
import { useIsInForeground } from './useIsInForeground.js';

const CHIME_SOURCE = require('../assets/sounds/new-order.wav');

/** Returns a function that stops the chime. */
function startChime() {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(CHIME_SOURCE);
  player.loop = true;
  player.play();
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
}

/** Repeats a chime until each placed order of the store is answered or passed to `markOrdersSeen`. */
export function useNewOrderAlarm(businessId) {
  const { data: orders = [], isFetchedAfterMount } = useOrderQueue(businessId, 'active');
  const isInForeground = useIsInForeground();
  const [seenOrderIds, setSeenOrderIds] = useState([]);
  // An order in the stored cache may have been answered since.
  const unseenOrders = isFetchedAfterMount
    ? orders.filter(({ id, status }) => status === 'placed' && !seenOrderIds.includes(id))
    : [];
  const isSounding = unseenOrders.length > 0 && isInForeground;

  useEffect(() => (isSounding ? startChime() : undefined), [isSounding]);

  const markOrdersSeen = (seenOrders) =>
    setSeenOrderIds((ids) => [...new Set([...ids, ...seenOrders.map(({ id }) => id)])]);
  return { unseenOrders, markOrdersSeen };
}
