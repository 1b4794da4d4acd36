// How the API's codes and values read on the page.
import dayjs from 'dayjs';
import { fieldsOfKind, LIMITS, PLACE_LEVELS, VEHICLE } from '@owners/rules';

export const FIELD_LABELS = {
  vin_number: 'Number',
  full_vin: 'Full VIN',
  build_date: 'Build date',
  exterior: 'Exterior',
  interior: 'Interior',
  transmission: 'Transmission',
  options: 'Options',
  original_market: 'Original market',
  country: 'Country',
  region: 'Region',
  city: 'City',
  last_seen: 'Last seen',
  email: 'E-mail',
  phone: 'Phone',
  club: 'Club',
  preferences: 'Preferences',
  first_name: 'First name',
  last_name: 'Last name',
  status: 'Status',
  vins: 'Cars',
  login_id: 'ID',
  name: 'Name',
  contact: 'Contact',
  rules: 'Rules',
  notes: 'Private notes',
  released: 'Released',
  reply: 'Reply',
  left_at: 'Left',
};

export const CHOICE_LABELS = {
  open_to_visits: 'Open to visits',
  parts_swap: 'Parts swap',
  technical_help: 'Technical help',
  events: 'Events',
};

export const PASSWORD_HINT = `At least ${LIMITS.passwordMin} characters. A few words work well.`;

export const formatDateTime = (time) => dayjs(time).format('D MMM YYYY, HH:mm');
export const formatDate = (time) => dayjs(time).format('D MMM YYYY');
export const formatCount = (count) => count.toLocaleString('en');
export const pluralize = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
export const formatValue = (value) => (Array.isArray(value) ? value.join(', ') : value) || '—';

export const formatNumbers = (numbers) =>
  `No. ${numbers.slice(0, 5).join(', ')}${numbers.length > 5 ? ' and more' : ''}`;

/** When a holding began and ended. An earlier release did not always record it. */
export const formatPeriod = ({ started_at, ended_at, end_reason }) => {
  const [start, end] = [started_at, ended_at].map((time) =>
    time ? formatDate(time) : 'an unknown date',
  );
  return end_reason ? `from ${start} to ${end}` : `since ${start}`;
};

export const formatPlace = (vehicle) =>
  PLACE_LEVELS.map((level) => vehicle[level])
    .filter(Boolean)
    .reverse()
    .join(', ');

/** All that a car's record says besides its numbers, dates and place. */
export const formatDetails = (vehicle) =>
  formatValue(
    fieldsOfKind(VEHICLE, 'text', 'choice', 'list').flatMap((field) => vehicle[field] ?? []),
  );
