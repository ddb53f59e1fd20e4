// Carries events between server instances through PostgreSQL's LISTEN and NOTIFY.
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { buildConnectionOptions } from './connectionOptions.js';
import { queryRows } from './queries.js';

/** A payload on this channel is the JSON `{ type, data }`. */
export const EVENT_CHANNEL = 'majung_events';
/** Emitted locally after a lost connection is restored. Events sent meanwhile were missed. */
export const RECONNECTED_EVENT = 'eventBus.reconnected';
const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 1000;
const MAX_MISSED_HEARTBEAT_COUNT = 6;

/**
 * Sends an event to every instance, when the transaction commits if `database` is one. A payload
 * is limited to 8,000 bytes, so `data` holds ids.
 */
export async function publishEvent(database, type, data) {
  await queryRows(database, 'SELECT pg_notify(:channel, :payload)', {
    channel: EVENT_CHANNEL,
    payload: JSON.stringify({ type, data }),
  });
}

/** Counts intervals instead of elapsed time, so that a blocked event loop causes no timeout. */
function startHeartbeat(client, onTimeout) {
  let missedCount = 0;
  const resetCount = () => (missedCount = 0);
  const timer = setInterval(() => {
    if (missedCount === 0) client.query('SELECT 1', resetCount);
    if (missedCount === MAX_MISSED_HEARTBEAT_COUNT) onTimeout();
    missedCount += 1;
  }, HEARTBEAT_INTERVAL_MS);
  client.once('end', () => clearInterval(timer));
}

/** Its permanent connection also detects a database that has stopped answering. */
export function createEventBus(databaseUrl, logger, { createSocket, destroySockets }) {
  const emitter = new EventEmitter();
  let client;
  let reconnectTimer;
  let isStopped = false;

  async function connectClient() {
    client = new pg.Client({
      ...buildConnectionOptions(databaseUrl, createSocket),
      application_name: EVENT_CHANNEL,
    });
    client.on('notification', ({ payload }) => {
      const { type, data } = JSON.parse(payload);
      emitter.emit(type, data);
    });
    client.on('error', (error) => logger.warn({ error }, 'Event bus connection failed'));
    client.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(reconnectClient, RECONNECT_DELAY_MS);
    });
    await client.connect();
    startHeartbeat(client, () => {
      logger.warn('Database heartbeat timed out');
      destroySockets();
    });
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
  }

  async function reconnectClient() {
    try {
      await connectClient();
      emitter.emit(RECONNECTED_EVENT);
    } catch (error) {
      // The failed client's `end` event schedules the next attempt.
      logger.warn({ error }, 'Event bus reconnection failed');
      await client.end();
    }
  }

  return {
    start: connectClient,

    subscribe(type, handleEvent) {
      emitter.on(type, async (data) => {
        try {
          await handleEvent(data);
        } catch (error) {
          logger.error({ error, eventType: type }, 'Event handler failed');
        }
      });
    },

    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
