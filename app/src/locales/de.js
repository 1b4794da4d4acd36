import 'dayjs/locale/de';

export { default as countries } from './countries/de.json';
export { default as translation } from './de.json';
