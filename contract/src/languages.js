/** Every language, with its own name for itself. `script` chooses the font and the direction. */
export const LANGUAGES = {
  en: { name: 'English', script: 'latin', load: () => import('../locales/en/strings.js') },
};

export const directionOf = (language) => (LANGUAGES[language]?.script === 'arabic' ? 'rtl' : 'ltr');
