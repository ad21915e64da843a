// Hermes has no plural rules, and i18next would then count every language as it does English.
import 'intl-pluralrules';
import { strings } from '@election-platform/contract/locales/en';

/** What is at hand before any language has loaded, as when the system wakes the app to send its queue. */
export const bundled = { en: strings };
