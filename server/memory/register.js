import { LIMITS, PLACE_LEVELS, UNKNOWN, VEHICLE_FIELDS } from '#rules';

const collator = new Intl.Collator('en');

const byCountThenName = ([aName, a], [bName, b]) =>
  (aName === UNKNOWN) - (bName === UNKNOWN) ||
  b.numbers.length - a.numbers.length ||
  collator.compare(aName, bName);

const newPlace = () => ({ numbers: [], within: new Map(), json: null });

/** Every car, for lookups and location counts without a query. */
export class Register {
  // Indexed by vehicle number, so it has gaps and is always in order.
  #cars = [];
  #world = null;

  constructor(vehicles) {
    for (const vehicle of vehicles) this.refresh(vehicle.vin_number, vehicle);
  }

  /** Brings one car up to date; `vehicle` is missing once it is deleted. */
  refresh(number, vehicle) {
    if (vehicle) this.#cars[number] = { vehicle, text: null };
    else delete this.#cars[number];
    this.#world = null;
  }

  find(number) {
    return this.#cars[number]?.vehicle;
  }

  get size() {
    return this.#places().numbers.length;
  }

  /** The rows one level below `path`, or the vehicle numbers when it names a city. */
  locations(path) {
    const place = this.#placeAt(path);
    if (path.length === PLACE_LEVELS.length) return place.numbers;
    return [...place.within].sort(byCountThenName).map(([name, { numbers }]) => {
      const [country, region = null, city = null] = [...path, name];
      return { level: PLACE_LEVELS[path.length], country, region, city, count: numbers.length };
    });
  }

  /** The answer for `path`, written once for as long as no car changes. */
  locationsJson(path) {
    return (this.#placeAt(path).json ??= JSON.stringify({ items: this.locations(path) }));
  }

  /** A page of the cars that have every word of `text` somewhere in their record. */
  search(text, after = 0) {
    const words = text.toLowerCase().split(/\s+/);
    const matches = this.#cars.filter((car) => {
      car.text ??= VEHICLE_FIELDS.map((field) => car.vehicle[field])
        .join(' ')
        .toLowerCase();
      return words.every((word) => car.text.includes(word));
    });
    const rest = matches.filter(({ vehicle }) => vehicle.vin_number > after);
    const items = rest.slice(0, LIMITS.page).map(({ vehicle }) => vehicle);
    const next = rest.length > items.length ? items.at(-1).vin_number : null;
    return { items, next, total: matches.length };
  }

  #placeAt(path) {
    return path.reduce((place, name) => place.within.get(name) ?? newPlace(), this.#places());
  }

  #places() {
    if (this.#world) return this.#world;
    const world = newPlace();
    this.#cars.forEach(({ vehicle }, number) => {
      let place = world;
      place.numbers.push(number);
      for (const level of PLACE_LEVELS) {
        const name = vehicle[level] ?? UNKNOWN;
        if (!place.within.has(name)) place.within.set(name, newPlace());
        place = place.within.get(name);
        place.numbers.push(number);
      }
    });
    return (this.#world = world);
  }
}
