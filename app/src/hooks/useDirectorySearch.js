import {
  checkName,
  checkNumber,
  checkQuery,
  isNumberSearch,
  optional,
  readNumber,
  tidy,
} from '@owners/rules';
import { searchDirectory } from '../api/calls';
import { useDebounced } from './useDebounced';
import { useServerList } from './useServerData';

// Old rows may stay while new ones load. "Nobody found" and a number's owner must go at once.
const keepRows = (earlier) => {
  const [first] = earlier?.pages ?? [];
  return first?.total > 0 && !('has_record' in first) ? earlier : undefined;
};

const byNumber = (text) => {
  const problem = checkNumber(text);
  return { problem, query: problem ? null : { vin: readNumber(text) } };
};

/** Until enough of a name is typed, the filters search by themselves. */
const byName = (text, filters) => {
  const nameProblem = checkQuery(text);
  const problem = nameProblem === 'query_too_short' ? null : nameProblem;
  const given = Object.entries({ last_name: !nameProblem && text, ...filters }).filter(
    ([, value]) => value,
  );
  const valid = !problem && !optional(checkName)(filters.lives_in);
  return { problem, query: valid && given.length > 0 ? Object.fromEntries(given) : null };
};

/**
 * One field takes a name or a number, and the filters narrow all but a number. Each query has its
 * own answer, so a slow one never replaces a newer one. `query` is null while there is nothing to
 * ask, and `answer` is missing until this very query has been answered.
 */
export const useDirectorySearch = (typed, { place, livesIn, preference }) => {
  const text = useDebounced(tidy(typed));
  const lives_in = useDebounced(tidy(livesIn));
  const isNumber = isNumberSearch(text);
  const { problem, query } = isNumber
    ? byNumber(text)
    : byName(text, { ...place, lives_in, preference });
  const list = useServerList(['directory'], searchDirectory, query, {
    enabled: Boolean(query),
    placeholderData: query && !isNumber ? keepRows : undefined,
    gcTime: 0,
  });
  const answer = list.isPlaceholderData ? undefined : list.data;
  return { text, isNumber, problem, query, list, answer };
};
