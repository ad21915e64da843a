// A browser downloads only its reader's language.
export const bundled = {};
