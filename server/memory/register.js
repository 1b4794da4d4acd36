import { countLocations, LIMITS, packRegister, VEHICLE_FIELDS } from '#rules';
import { Snapshot } from './snapshot.js';

/** Every car, for lookups and location counts without a query. */
export class Register {
  // Indexed by vehicle number, so it has gaps and is always in order.
  #cars = [];
  // Worked out when first asked for, and kept for as long as no car changes.
  #derived = {};
  #listsAsJson = new WeakMap();

  constructor(vehicles) {
    for (const vehicle of vehicles) this.refresh(vehicle.vin_number, vehicle);
  }

  /** Brings one car up to date; `vehicle` is missing once it is deleted. */
  refresh(number, vehicle) {
    if (vehicle) this.#cars[number] = { vehicle, json: null, text: null };
    else delete this.#cars[number];
    this.#derived = {};
  }

  find(number) {
    return this.#cars[number]?.vehicle;
  }

  /** A car's public answer, written once for as long as it does not change. */
  findJson(number) {
    const car = this.#cars[number];
    return car && (car.json ??= JSON.stringify(car.vehicle));
  }

  get size() {
    return this.#vehicles.length;
  }

  /** All cars in one answer, for devices to keep. */
  get snapshot() {
    return (this.#derived.snapshot ??= new Snapshot(packRegister(this.#vehicles)));
  }

  /** The rows one level below `path`, or the vehicle numbers when it names a city. */
  locations(path) {
    return (this.#derived.locations ??= countLocations(this.#vehicles))(path);
  }

  /** The answer for `path`, written once for as long as no car changes. */
  locationsJson(path) {
    const items = this.locations(path);
    if (!this.#listsAsJson.has(items)) this.#listsAsJson.set(items, JSON.stringify({ items }));
    return this.#listsAsJson.get(items);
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

  get #vehicles() {
    return (this.#derived.vehicles ??= this.#cars.filter(Boolean).map(({ vehicle }) => vehicle));
  }
}
