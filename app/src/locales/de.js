import 'dayjs/locale/de';

export { default as translation } from './de.json';
