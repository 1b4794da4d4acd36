// On a phone, a link comes to the navigator whole, with the code after its #.
export const watchAddress = () => {};
export const forgetLink = () => {};
