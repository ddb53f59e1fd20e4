import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;
// The app loops the clip, so its silent end is the pause between two chimes.
const DURATION_SECONDS = 3;
const ATTACK_SECONDS = 0.005;
const DECAY_SECONDS = 0.22;
const NOTES = [
  { frequencyHz: 1047, startSeconds: 0 },
  { frequencyHz: 1319, startSeconds: 0.18 },
  { frequencyHz: 1568, startSeconds: 0.36 },
];

function computeNoteAmplitude({ frequencyHz, startSeconds }, seconds) {
  const elapsedSeconds = seconds - startSeconds;
  if (elapsedSeconds < 0) return 0;
  const envelope =
    Math.min(elapsedSeconds / ATTACK_SECONDS, 1) * Math.exp(-elapsedSeconds / DECAY_SECONDS);
  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  return envelope * (0.48 * Math.sin(phase) + 0.12 * Math.sin(2 * phase));
}

function buildWavHeader(dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

export async function generateChime(outputDirectory) {
  const sampleCount = SAMPLE_RATE_HZ * DURATION_SECONDS;
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index += 1) {
    const seconds = index / SAMPLE_RATE_HZ;
    const amplitude = NOTES.reduce((sum, note) => sum + computeNoteAmplitude(note, seconds), 0);
    samples.writeInt16LE(Math.round(amplitude * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  }
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'new-order.wav'), [
    buildWavHeader(samples.length),
    samples,
  ]);
}
