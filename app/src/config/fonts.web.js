// The page's stylesheet declares the fonts, so that they also serve before any script has run.
export const loadFonts = () => {};
