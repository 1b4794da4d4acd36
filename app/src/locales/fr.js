import 'dayjs/locale/fr';

export { default as countries } from './countries/fr.json';
export { default as translation } from './fr.json';
