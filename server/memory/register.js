import {
  countLocations,
  fieldsOfKind,
  LIMITS,
  packRegister,
  VEHICLE,
  VEHICLE_FIELDS,
} from '#rules';
import { fold, spellingsOfText } from '../search/fold.js';
import { Snapshot } from './snapshot.js';

const DATE_FIELDS = fieldsOfKind(VEHICLE, 'date');

const withNotes = ({ vehicle, notes }) => ({ ...vehicle, notes });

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

  /** Brings one car up to date; `record` is missing once it is deleted. */
  refresh(number, record) {
    // The notes are private, so they are kept apart from what any caller may get.
    const { notes, ...vehicle } = record ?? {};
    if (record) this.#cars[number] = { vehicle, notes, json: null, text: null };
    else delete this.#cars[number];
    this.#derived = {};
  }

  find(number) {
    return this.#cars[number]?.vehicle;
  }

  /** For the back office alone, as the searches below are. */
  findWithNotes(number) {
    return this.#cars[number] && withNotes(this.#cars[number]);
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

  /**
   * A page of the cars that have every word of `text` somewhere in their record, folded as names
   * are.
   */
  search(text, after = 0) {
    const words = text.split(/[\s,]+/).map(fold);
    const folded = new Map();
    const foldOnce = (value) =>
      folded.get(value) ?? folded.set(value, spellingsOfText(value).join(' ')).get(value);
    return this.#page(after, (car) => {
      car.text ??= [...VEHICLE_FIELDS.map((field) => car.vehicle[field]), car.notes]
        .map((value) => String(value ?? ''))
        .map((value) => (/^\w*$/.test(value) ? value.toLowerCase() : foldOnce(value)))
        .join(' ');
      return words.every((word) => car.text.includes(word));
    });
  }

  /** The car with this number and, if it could be a year, those built or last seen in it. */
  searchNumber(number, after = 0) {
    const inYear = (date) => date?.slice(0, 4) === String(number);
    return this.#page(
      after,
      ({ vehicle }) =>
        vehicle.vin_number === number || DATE_FIELDS.some((field) => inYear(vehicle[field])),
    );
  }

  #page(after, fits) {
    const matches = this.#cars.filter(fits);
    const rest = matches.filter(({ vehicle }) => vehicle.vin_number > after);
    const items = rest.slice(0, LIMITS.page).map(withNotes);
    const next = rest.length > items.length ? items.at(-1).vin_number : null;
    return { items, next, total: matches.length };
  }

  get #vehicles() {
    return (this.#derived.vehicles ??= this.#cars.filter(Boolean).map(({ vehicle }) => vehicle));
  }
}
