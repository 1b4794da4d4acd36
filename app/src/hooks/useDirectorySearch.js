import { keepPreviousData } from '@tanstack/react-query';
import { checkNumber, checkQuery, readNumber, tidy } from '@owners/rules';
import { searchDirectory } from '../api/calls';
import { useDebounced } from './useDebounced';
import { useServerList } from './useServerData';

/**
 * One field takes a name or a number. Each query has its own answer, so a slow one never replaces
 * a newer one, and the last results stay until the next arrive.
 */
export const useDirectorySearch = (typed) => {
  const text = useDebounced(tidy(typed));
  const isNumber = /\d/.test(text.normalize('NFKC'));
  const problem = isNumber ? checkNumber(text) : checkQuery(text);
  const query = isNumber ? { vin: readNumber(text) } : { last_name: text };
  const options = { enabled: !problem, placeholderData: keepPreviousData, gcTime: 0 };
  return {
    text,
    problem,
    vin: query.vin,
    list: useServerList(['directory'], searchDirectory, query, options),
  };
};
