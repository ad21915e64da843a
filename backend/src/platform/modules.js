import { existsSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const SOURCE = new URL('../', import.meta.url);
const namesIn = (folder) => readdirSync(new URL(folder, SOURCE)).sort();

/** The files that a feature's folder may have, with what each may export. */
const FEATURE_FILES = {
  'jobs.js': ['jobs'],
  'media-access.js': ['mediaAccess'],
  'notice-titles.js': ['noticeTitles'],
  'personal-data.js': ['exportData', 'eraseBulk', 'erase'],
};

/** Nothing imports these by name, so a misspelt export would otherwise be skipped in silence. */
export async function importChecked(url, allowed) {
  const module = await import(url);
  const names = Object.keys(module);
  const strays = names.filter((name) => !allowed.includes(name));
  if (names.length && !strays.length) return module;
  throw new Error(
    `${fileURLToPath(url)} exports ${strays.join(', ') || 'nothing'}. It is read for ${allowed.join(', ')}.`,
  );
}

/** Every module in a folder of the server, in name order. Given `allowed`, each may export only those names. */
export function modulesIn(folder, allowed) {
  const files = namesIn(folder).filter((name) => name.endsWith('.js'));
  const urls = files.map((name) => new URL(`${folder}/${name}`, SOURCE));
  return Promise.all(urls.map((url) => (allowed ? importChecked(url, allowed) : import(url))));
}

/** The module of this name from every feature that has one, so that a new feature edits no list. */
export function featureModules(file) {
  const urls = namesIn('services').map((feature) => new URL(`services/${feature}/${file}`, SOURCE));
  return Promise.all(
    urls.filter((url) => existsSync(url)).map((url) => importChecked(url, FEATURE_FILES[file])),
  );
}

/** Stops a server at its start, rather than in the middle of somebody's deletion. */
export const checkFeatureModules = () => Promise.all(Object.keys(FEATURE_FILES).map(featureModules));
