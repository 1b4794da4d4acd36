export const ADD_CAR = 'add_car';
export const REPORT = 'report';

/** The types that Send Update offers. */
export const UPDATE_TYPES = ['vin_correction', 'comment', 'suggestion'];
/** All that a member may submit. A report is made from its message instead. */
export const SUBMITTED_TYPES = [...UPDATE_TYPES, ADD_CAR];
export const QUEUED_TYPES = [...SUBMITTED_TYPES, REPORT];

export const needsNumber = (type) => type === ADD_CAR;
