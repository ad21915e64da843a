const { createTransformer } = require('babel-jest');

// Jest keeps a cache for each platform, but Babel's output differs only where a file asks which platform it is on.
const forEveryPlatform = new Map();

exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  return {
    ...babel,
    process(source, file, settings) {
      if (source.includes('EXPO_OS')) return babel.process(source, file, settings);
      const key = `${file}\n${settings.instrument}\n${source}`;
      if (!forEveryPlatform.has(key)) forEveryPlatform.set(key, babel.process(source, file, settings));
      return forEveryPlatform.get(key);
    },
  };
};
