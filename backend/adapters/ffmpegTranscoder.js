import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { ApiError } from '@majung/common/ApiError.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { isVideoTooLong, MAX_VIDEO_SECONDS } from '@majung/common/rules/media.js';

const TIMEOUT_MS = 10 * MINUTE_MS;
const SIGNAL_EXIT_CODE = 255;
// 8K has 33 million pixels.
const MAX_INPUT_PIXELS = 40_000_000;
const MAX_OUTPUT_SIDE = 1280;
const SCALE_FILTER =
  `scale='min(${MAX_OUTPUT_SIDE},iw)':'min(${MAX_OUTPUT_SIDE},ih)'` +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2';
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const TONE_MAPPING_FILTER =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,' +
  'zscale=t=bt709:m=bt709:r=tv';
// ffmpeg logs these for a truncated input and still exits with 0.
const TRUNCATION_PATTERN = /partial file|ended prematurely|Packet corrupt/;

/** Runs at the lowest priority, so that a video job does not slow requests. */
async function runProgram(name, programArguments) {
  const execution = promisify(execFile)(name, ['-loglevel', 'warning', ...programArguments], {
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  if (execution.child.pid) setPriority(execution.child.pid, constants.priority.PRIORITY_LOW);
  const { code, stdout, stderr } = await execution.catch((error) => {
    // Without an exit code, the program was killed or never started: the input is not the cause.
    if (!Number.isInteger(error.code)) throw error;
    return error;
  });
  if (/No space left|quota exceeded/.test(stderr)) {
    throw new ApiError('STORAGE_FULL', `${name} has no space for its output`);
  }
  if (code === SIGNAL_EXIT_CODE) throw new Error(`${name} was interrupted by a signal`);
  if (code || TRUNCATION_PATTERN.test(stderr)) {
    throw new ApiError('MEDIA_CORRUPT', `${name} cannot read the whole video`);
  }
  return stdout;
}

/** With a fixed demuxer and protocol, no playlist in an upload can name another file or a URL. */
function buildInputArguments({ path, container }) {
  return [
    ...['-protocol_whitelist', 'file', '-f', container],
    ...['-max_pixels', String(MAX_INPUT_PIXELS), '-threads', '2', '-i', `file:${path}`],
  ];
}

/** Returns the properties of `video`, or throws when it exceeds a limit. */
async function inspectVideo(video) {
  const report = await runProgram('ffprobe', [
    ...buildInputArguments(video),
    ...['-select_streams', 'V:0', '-of', 'json'],
    ...['-show_entries', 'stream=width,height,color_transfer:format=duration'],
  ]);
  const { streams, format } = JSON.parse(report);
  if (streams.length === 0) throw new ApiError('MEDIA_UNSUPPORTED', 'The file has no video stream');

  const [{ width, height, color_transfer: colorTransfer }] = streams;
  const durationMs = Math.round(format.duration * 1000);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError('MEDIA_TOO_LARGE', `${width}x${height} exceeds ${MAX_INPUT_PIXELS} pixels`);
  }
  if (isVideoTooLong(durationMs)) {
    throw new ApiError('VIDEO_TOO_LONG', `${durationMs} ms exceeds ${MAX_VIDEO_SECONDS} s`);
  }
  return { width, height, durationMs, isHdr: HDR_TRANSFERS.includes(colorTransfer) };
}

export const ffmpegTranscoder = {
  /**
   * Converts `input`, `{ path, container }`, to an upright H.264 MP4 without metadata, and writes
   * its first frame as a PNG. Resolves to `{ width, height, durationMs }`.
   */
  async transcodeVideo(input, { videoPath, posterPath }) {
    const { isHdr } = await inspectVideo(input);
    await runProgram('ffmpeg', [
      ...['-nostdin', ...buildInputArguments(input)],
      ...['-map', '0:V:0', '-map', '0:a:0?', '-map_metadata', '-1', '-map_chapters', '-1'],
      // A container can omit or understate its duration, so the output is cut and inspected too.
      ...['-t', String(MAX_VIDEO_SECONDS + 1), '-fpsmax', '60'],
      ...['-vf', isHdr ? `${SCALE_FILTER},${TONE_MAPPING_FILTER}` : SCALE_FILTER],
      ...['-c:v', 'libx264', '-preset', 'veryfast', '-pix_fmt', 'yuv420p', '-threads', '2'],
      ...['-crf', '23', '-maxrate', '3M', '-bufsize', '6M'],
      ...['-c:a', 'aac', '-ac', '2', '-b:a', '96k'],
      ...['-movflags', '+faststart', '-f', 'mp4', `file:${videoPath}`],
    ]);

    const output = { path: videoPath, container: 'mov' };
    const { width, height, durationMs } = await inspectVideo(output);
    await runProgram('ffmpeg', [
      ...['-nostdin', ...buildInputArguments(output)],
      ...['-frames:v', '1', '-c:v', 'png', '-f', 'image2', '-update', '1', `file:${posterPath}`],
    ]);
    return { width, height, durationMs };
  },
};
