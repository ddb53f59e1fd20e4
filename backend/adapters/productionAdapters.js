import { createDiskFileStorage } from './diskFileStorage.js';
import { espeakSynthesizer } from './espeakSynthesizer.js';
import { ffmpegTranscoder } from './ffmpegTranscoder.js';
import { createKannelSmsGateway } from './kannelSmsGateway.js';
import { createModelTranslator } from './modelTranslator.js';
import { createSmtpMailer } from './smtpMailer.js';

/** An adapter whose optional setting is missing is null, and its feature is then not offered. */
export function createProductionAdapters(config) {
  return {
    clock: { now: () => new Date() },
    fileStorage: createDiskFileStorage(config.mediaDirectory),
    transcoder: ffmpegTranscoder,
    mailer: createSmtpMailer(config),
    smsGateway: config.smsGatewayUrl ? createKannelSmsGateway(config.smsGatewayUrl) : null,
    // Customers pay stores directly, in cash or by the store's own bank QR.
    paymentProvider: null,
    speechSynthesizer: espeakSynthesizer,
    translator: config.translationUrl ? createModelTranslator(config) : null,
  };
}
