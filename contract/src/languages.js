/** Every language, with its own name for itself. `script` chooses the font and the direction. */
export const LANGUAGES = {
  en: { name: 'English', script: 'latin', load: () => import('../locales/en/strings.js') },
  ur: { name: 'اردو', script: 'arabic', load: () => import('../locales/ur/strings.js') },
  ar: { name: 'العربية', script: 'arabic', load: () => import('../locales/ar/strings.js') },
  hi: { name: 'हिन्दी', script: 'devanagari', load: () => import('../locales/hi/strings.js') },
  fr: { name: 'Français', script: 'latin', load: () => import('../locales/fr/strings.js') },
  es: { name: 'Español', script: 'latin', load: () => import('../locales/es/strings.js') },
};

export const directionOf = (language) => (LANGUAGES[language]?.script === 'arabic' ? 'rtl' : 'ltr');
