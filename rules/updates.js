export const ADD_CAR = 'add_car';
export const REPORT = 'report';
export const SALE = 'sale';

/** The types that Send Update offers. */
export const UPDATE_TYPES = ['vin_correction', 'comment', 'suggestion'];
/**
 * All that a member may submit. A report is made from its message, and a sale by giving a car up.
 */
export const SUBMITTED_TYPES = [...UPDATE_TYPES, ADD_CAR];
export const QUEUED_TYPES = [...SUBMITTED_TYPES, REPORT, SALE];

export const needsNumber = (type) => type === ADD_CAR;

export const UPDATE_STATUSES = ['open', 'resolved'];
