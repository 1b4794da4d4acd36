// The server's page covers the app, and stands in for its first screen until the app can draw it.
const page = document.getElementById('served');
const { club, vehicle } = JSON.parse(page?.dataset.known ?? '{}');
const known = (data) => data && { data, at: performance.timeOrigin };

export const clubInPage = known(club);

/** `{data, at}` if the page brought this car. */
export const vehicleInPage = (number) =>
  vehicle?.vin_number === number ? known(vehicle) : undefined;

/** The state of the page's number field, for as long as the page is there. */
export const fieldInPage = () => {
  const input = document.querySelector('#served input');
  if (!input) return undefined;
  const problem = input.value === input.defaultValue && input.dataset.problem;
  return { typed: input.value, focused: document.activeElement === input, problem };
};

/** Call once the app has drawn its first screen. */
export const takeOverPage = () => page?.remove();
