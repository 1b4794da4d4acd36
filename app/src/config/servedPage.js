// Only the web app starts in a page from the server.
export const vehicleInPage = () => undefined;
export const takeOverPage = () => {};
