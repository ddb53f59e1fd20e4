import { KOREA_DECLARATION } from './korea.js';
import { LAOS_DECLARATION } from './laos.js';
import { THAILAND_DECLARATION } from './thailand.js';
import { VIETNAM_DECLARATION } from './vietnam.js';

export const DECLARATION_TEMPLATES = [
  THAILAND_DECLARATION,
  LAOS_DECLARATION,
  VIETNAM_DECLARATION,
  KOREA_DECLARATION,
];
