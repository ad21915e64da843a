// The build copies the text of these functions into the web app, so they can use nothing outside themselves.

/** Wraps Metro's loader of chunks. `parts` lists each shared file with the chunks that need it. */
export function loadWithSharedParts(parts) {
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = async (chunk) => {
    const loading = parts.filter(([, chunks]) => chunks.includes(chunk)).map(([part]) => load(part));
    // The chunk downloads beside its parts but runs after them, since Metro never retries a module that has failed.
    if (loading.length) await Promise.all([...loading, fetch(chunk).then((reply) => reply.blob())]);
    return load(chunk);
  };
}

/** Starts on the strings while the app is still downloading. It foresees `wantedLanguage`, which has the last word. */
export function preloadLanguage(strings) {
  const { document, localStorage, navigator } = globalThis;
  const { language, offered = Object.keys(strings) } = JSON.parse(localStorage.preferences ?? '{}');
  const wanted = [language, ...navigator.languages.map((tag) => tag.split('-')[0]), ...offered];
  const href = strings[wanted.find((each) => offered.includes(each))];
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
}
