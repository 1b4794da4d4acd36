import { PLACE_LEVELS, UNKNOWN } from '#rules';

const newPlace = () => ({ owners: new Set(), within: new Map() });

/** Who has a car in each country, region and city. */
export class OwnersByPlace {
  #world = newPlace();
  // The records each owner was filed by, since the register may have newer ones by their removal.
  #cars = new Map();

  /** Files `owner` by `cars`, in place of wherever they were. */
  file(owner, cars) {
    this.remove(owner);
    this.#cars.set(owner, cars);
    this.#eachPlace(cars, (owners) => owners.add(owner));
  }

  remove(owner) {
    this.#eachPlace(this.#cars.get(owner) ?? [], (owners) => owners.delete(owner));
    this.#cars.delete(owner);
  }

  /** The owners at a path such as `['Canada', 'Ontario']`. */
  at(path) {
    return path.reduce((place, name) => place.within.get(name) ?? newPlace(), this.#world).owners;
  }

  #eachPlace(cars, visit) {
    for (const car of cars) {
      let place = this.#world;
      for (const level of PLACE_LEVELS) {
        const name = car[level] ?? UNKNOWN;
        if (!place.within.has(name)) place.within.set(name, newPlace());
        place = place.within.get(name);
        visit(place.owners);
      }
    }
  }
}
