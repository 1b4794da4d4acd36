// An invitation's link opens the web app. In the phone app, its code is typed.
export const codeInLink = () => '';
export const forgetLink = () => {};
