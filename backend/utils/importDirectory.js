import { readdir } from 'node:fs/promises';

/** Returns the default export of each file in `directoryUrl` whose name ends with `suffix`. */
export async function importDirectory(directoryUrl, suffix) {
  const fileNames = (await readdir(directoryUrl)).filter((name) => name.endsWith(suffix)).sort();
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, directoryUrl))));
  return modules.map((module) => module.default);
}
