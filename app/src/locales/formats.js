import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

export const formatDateTime = (time) => dayjs(time).format('lll');

/** The time for today, otherwise the date. */
export const formatTimeOrDate = (time) =>
  dayjs(time).format(dayjs().isSame(time, 'day') ? 'LT' : 'll');
