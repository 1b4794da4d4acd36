import * as history from '../models/history.js';

export const list = ({ db }, { query }) => history.list(db, query);
