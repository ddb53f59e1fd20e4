import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ApiError } from '@majung/common/ApiError.js';
import { ROMANIZED_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { buildPhonemeMarkup } from './espeakPhonemes.js';

// espeak-ng truncates a long voice path, so it runs in this directory and gets a relative one.
const VOICES_DIRECTORY = path.join(import.meta.dirname, '../data/voices');
const WORDS_PER_MINUTE = '130';
const SYNTHESIS_TIMEOUT_MS = 10_000;

/** Writes a WAV file. On standard output, espeak-ng would give it a wrong length. */
export function runEspeak({ language, text }, outputPath) {
  const isRomanized = ROMANIZED_LANGUAGES.includes(language);
  const voiceArguments = isRomanized ? ['--load', '-v', './tai', '-m'] : ['-v', language];
  // In plain text, brackets would start phoneme input and a control character a command.
  const input = isRomanized
    ? buildPhonemeMarkup(text)
    : text.normalize('NFC').replace(/[[\]\p{Cc}]/gu, ' ');

  const execution = promisify(execFile)(
    'espeak-ng',
    [...voiceArguments, '-s', WORDS_PER_MINUTE, '--stdin', '-w', outputPath],
    { cwd: VOICES_DIRECTORY, timeout: SYNTHESIS_TIMEOUT_MS },
  );
  // A program that exits early breaks the pipe, and `execution` reports that failure.
  execution.child.stdin.on('error', () => {}).end(input);
  return execution;
}

export const espeakSynthesizer = {
  /** Resolves to WAV bytes. For Thai and Lao, `speech.text` is the romanization. */
  async synthesizeSpeech(speech) {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'majung-speech-'));
    const outputPath = path.join(outputDirectory, 'speech.wav');
    try {
      await runEspeak(speech, outputPath);
      return await readFile(outputPath);
    } catch (error) {
      throw new ApiError(
        'SPEECH_FAILED',
        `espeak-ng failed for language ${speech.language} (${error.signal ?? error.code})`,
      );
    } finally {
      await rm(outputDirectory, { recursive: true });
    }
  },
};
