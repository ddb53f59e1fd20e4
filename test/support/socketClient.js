import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { encodeFrame, SOCKET_PATH } from '@majung/common/socketProtocol.js';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens a socket to `server` as `user` and records the frames that it receives. */
export async function connectSocket(server, user, socketOptions) {
  const socket = new WebSocket(server.url + SOCKET_PATH, {
    headers: { Authorization: `Bearer ${user.token}` },
    ...socketOptions,
  });
  const frames = [];
  let closeCode;
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');

  const listFrames = (type) =>
    frames.filter((frame) => frame.type === type).map(({ data }) => data);
  const sendFrame = (type, data) => socket.send(encodeFrame(type, data));

  return {
    socket,
    sendFrame,
    /** Returns the `data` of each received frame of `type`. */
    listFrames,
    waitForFrame: (type, predicate = () => true) =>
      waitUntil(() => listFrames(type).find(predicate)),

    /** Resolves to the acknowledgement, or to the error frame's data. */
    async submitMessage({ clientId = randomUUID(), ...fields }) {
      const firstIndex = frames.length;
      sendFrame('message.send', { clientId, ...fields });
      const isAnswer = ({ data }) => data.clientId === clientId;
      return (await waitUntil(() => frames.slice(firstIndex).find(isAnswer))).data;
    },

    /** Resolves to the close code. */
    waitForClose: () => waitUntil(() => closeCode),
  };
}
