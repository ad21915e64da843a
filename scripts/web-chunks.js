// Expo puts whatever two screens share into one file, which every first visit would download. This regroups its
// export: one script starts the app, and each screen fetches just the shared code that it uses.
import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../contract/src/languages.js';
import { loadWithSharedParts, preloadLanguage } from './web-loaders.js';

const FOLDER = '/_expo/static/js/web';

/** A chunk is a row of Metro's `__d(factory, id, dependencies)`. `paths` gives the chunk of each `import()`. */
function modulesOf(chunk) {
  return chunk.split(/^(?=__d\()/m).map((code) => {
    const [, id, dependencies] = /\},(\d+),(\[[\w,]*\]|\{"0":.*\})\);$/m.exec(code) ?? [];
    if (!id) throw new Error(`Metro has changed how it writes a module: ${code.slice(-200)}`);
    const { paths = {}, ...listed } = JSON.parse(dependencies);
    const ids = Object.values(listed);
    return {
      id: Number(id),
      code,
      needs: ids.filter((each) => !paths[each]),
      chunks: ids.flatMap((each) => paths[each] ?? []),
    };
  });
}

/** The modules of `shared` that these need, directly or through each other. */
function neededBy(modules, shared) {
  const reached = new Set(modules);
  for (const { needs } of reached) for (const id of needs) if (shared.has(id)) reached.add(shared.get(id));
  return [...reached].slice(modules.length);
}

/** Modules that exactly the same chunks need make one part. */
function partsOf(chunks, shared) {
  const users = new Map();
  for (const [address, modules] of chunks)
    for (const module of neededBy(modules, shared))
      users.set(module, [...(users.get(module) ?? []), address]);
  const parts = {};
  for (const [{ code }, addresses] of users)
    (parts[addresses] ??= { addresses, code: '' }).code += `${code}\n`;
  return Object.values(parts);
}

const calling = (work, input) => `(${work})(${JSON.stringify(input)});`;

/** Gives the `scripts` that take the place of `pageScripts`, and the address of each language's `strings`. */
export function regroupChunks(build, pageScripts, everyScript) {
  const read = (address) => readFileSync(path.join(build, address), 'utf8');
  function write(name, code) {
    const address = `${FOLDER}/${name}-${createHash('md5').update(code).digest('hex')}.js`;
    writeFileSync(path.join(build, address), code);
    return address;
  }

  const [runtime, common, entry] = pageScripts;
  // Every screen needs the layouts, which would otherwise cost a round trip after the entry has run.
  const layouts = everyScript.filter((address) => address.startsWith(`${FOLDER}/_layout-`));
  const replaced = [...pageScripts, ...layouts];
  const shared = new Map(modulesOf(read(common)).map((module) => [module.id, module]));
  const first = [...layouts, entry].flatMap((address) => modulesOf(read(address)));
  first.unshift(...neededBy(first, shared).sort((a, b) => a.id - b.id));
  for (const { id } of first) shared.delete(id);

  const chunks = everyScript
    .filter((each) => !replaced.includes(each))
    .map((each) => [each, modulesOf(read(each))]);
  const parts = partsOf(chunks, shared).map(({ addresses, code }) => [write('shared', code), addresses]);
  const languages = first
    .flatMap((module) => module.chunks)
    .filter((address) => address.includes('/strings-'));
  const strings = Object.fromEntries(Object.keys(LANGUAGES).map((name, place) => [name, languages[place]]));

  const app = [read(runtime), ...first.map(({ code }) => code), calling(loadWithSharedParts, parts)];
  for (const address of replaced) rmSync(path.join(build, address));
  return {
    scripts: [write('language', calling(preloadLanguage, strings)), write('app', app.join('\n'))],
    strings,
  };
}
