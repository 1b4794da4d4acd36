// The page's stylesheet declares the fonts, and the browser fetches those that it needs.
export const loadFonts = () => {};
