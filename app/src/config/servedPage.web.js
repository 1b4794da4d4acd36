// The server's page for a car's link covers the app, and shows the record until the app can.
const page = document.getElementById('served');
const vehicle = page && JSON.parse(page.dataset.vehicle);

/** `{data, at}` if the page brought this car. */
export const vehicleInPage = (number) =>
  vehicle?.vin_number === number ? { data: vehicle, at: performance.timeOrigin } : undefined;

/** Call once the app has drawn its first screen. */
export const takeOverPage = () => page?.remove();
