// Only the web app starts in a page from the server.
export const clubInPage = undefined;
export const vehicleInPage = () => undefined;
export const fieldInPage = () => undefined;
export const takeOverPage = () => {};
