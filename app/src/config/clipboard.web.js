// Not through expo-clipboard, which would add to the download.
export const copyText = async (text) => navigator.clipboard.writeText(text);
