import 'dayjs/locale/fr';

export { default as translation } from './fr.json';
