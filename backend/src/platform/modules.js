import { existsSync, readdirSync } from 'node:fs';

const SOURCE = new URL('../', import.meta.url);
const namesIn = (folder) => readdirSync(new URL(folder, SOURCE)).sort();
const importAll = (urls) => Promise.all(urls.map((url) => import(url)));

/** Every module in a folder of the server, in name order. */
export function modulesIn(folder) {
  const files = namesIn(folder).filter((name) => name.endsWith('.js'));
  return importAll(files.map((name) => new URL(`${folder}/${name}`, SOURCE)));
}

/** The module of this name from every feature that has one, so that a new feature edits no list. */
export function featureModules(file) {
  const urls = namesIn('services').map((feature) => new URL(`services/${feature}/${file}`, SOURCE));
  return importAll(urls.filter((url) => existsSync(url)));
}
