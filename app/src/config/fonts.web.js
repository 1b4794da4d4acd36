import { fontFiles } from './fontFiles';

// Not through expo-font, which writes an inline style. Text shows at once, and takes the font
// when it arrives.
export const loadFonts = () => {
  for (const [family, file] of Object.entries(fontFiles)) {
    document.fonts.add(new FontFace(family, `url("${file}")`, { display: 'swap' }));
  }
};
