import which from 'which';

const REQUIRED_PROGRAMS = [
  { name: 'ffmpeg', feature: 'video posts and phrase audio' },
  { name: 'ffprobe', feature: 'video posts' },
  { name: 'espeak-ng', feature: 'phrase audio' },
];

function isProgramInstalled(name) {
  return which.sync(name, { nothrow: true }) !== null;
}

/** Returns `{ name, feature }` for each program that the adapters run and PATH lacks. */
export function listMissingPrograms() {
  return REQUIRED_PROGRAMS.filter(({ name }) => !isProgramInstalled(name));
}
