/**
 * Gives "offered" to the system's share sheet, else "copied"; fails where a browser allows neither.
 */
export const shareLink = async ({ title, url }) => {
  if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied');
  await navigator.share({ title, url }).catch((error) => {
    // The user closed the sheet, or tapped again while it was open.
    if (!['AbortError', 'InvalidStateError'].includes(error.name)) throw error;
  });
  return 'offered';
};
