// What each file comes to in an empty club: the cause of its refusal, or the values of some
// `fields` with how many cars have them. `encoding` is the one that a person would pick.

const CLEAN = {
  fields: ['vin_number', 'build_date', 'transmission', 'options', 'country', 'region', 'last_seen'],
  cars: {
    '525/1981-03-17/manual/Luggage rack,Side stripes/Germany/Nordrhein-Westfalen/2024-06-30': 1,
    '4300/1981-09/manual//United States/Nevada/': 1,
    '10234/1982/automatic//Canada/Québec/2019-05-04': 1,
    '16022//////': 1,
  },
};
const PLACE = ['country', 'region', 'city'];
const CITIES = 'München Zürich Montréal Köln Orléans Malmö Austin Dayton Leeds Dover'.split(' ');

export const RESULTS = {
  'clean.csv': CLEAN,
  'same-from-german-excel.csv': { ...CLEAN, encoding: 'windows-1252' },
  'same-typed-by-hand.csv': CLEAN,
  'refused-bad-rows.csv': { refused: /1 to 20105.*no such date.*repeats line 2.*hovering/s },
  'refused-ambiguous-dates.csv': { refused: /Day and month can’t be told apart/ },
  'merged-cells.xlsx': { fields: ['country', 'region'], cars: { 'Canada/Ontario': 3 } },
  'chart-tab.xlsx': { fields: ['vin_number'], cars: { 611: 1, 612: 1 } },
  'dates-from-1904.xlsx': { fields: ['build_date'], cars: { '1981-03-17': 1 } },
  'year-in-date-cell.xlsx': { fields: ['build_date'], cars: { 1981: 1 } },
  'error-cell.xlsx': { refused: /"#REF!" is a spreadsheet’s error/ },
  'mac-roman.csv': { encoding: 'macintosh', fields: ['city'], cars: Object.fromEntries(CITIES.map((city) => [city, 20])) },
  'central-european.csv': { encoding: 'windows-1250', fields: ['city'], cars: { Łódź: 1, Wrocław: 1 } },
  'place-spellings.csv': {
    fields: PLACE,
    cars: {
      'United Kingdom/Kent/Dover': 2,
      'United Kingdom/Scotland/Perth': 1,
      'Netherlands//Delft': 1,
      'United States/Texas/Austin': 2,
      'Canada/Ontario/Ottawa': 1,
      'United States/Missouri/St. Louis': 2,
    },
  },
};

/** `cars` in the form of a result's own. */
export const tallyCars = (cars, fields = []) => {
  const counts = {};
  for (const key of cars.map((car) => fields.map((field) => car[field]).join('/'))) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
};
