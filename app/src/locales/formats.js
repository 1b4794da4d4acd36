import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';

dayjs.extend(localizedFormat);

/** 1981, 1981-03 or 1981-03-17, as precisely as it is known. Read as local, so no zone shifts it. */
export const formatCalendarDate = (date) => {
  const [year, month, day] = date.split('-').map(Number);
  if (!month) return date;
  return dayjs(new Date(year, month - 1, day ?? 1)).format(day ? 'LL' : 'MMMM YYYY');
};

export const formatDateTime = (time) => dayjs(time).format('lll');

/** The time for today, otherwise the date. */
export const formatTimeOrDate = (time) =>
  dayjs(time).format(dayjs().isSame(time, 'day') ? 'LT' : 'll');
