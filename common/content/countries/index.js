import { KOREA } from './korea.js';
import { LAOS } from './laos.js';
import { THAILAND } from './thailand.js';
import { VIETNAM } from './vietnam.js';

export const COUNTRIES = [THAILAND, LAOS, VIETNAM, KOREA];
