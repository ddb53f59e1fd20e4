import { getCapabilities, getHealth } from '../controllers/serverController.js';

export default [
  { method: 'get', path: '/health', access: 'guest', controller: getHealth },
  { method: 'get', path: '/capabilities', access: 'guest', controller: getCapabilities },
];
