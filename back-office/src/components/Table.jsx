import { useState } from 'react';
import { Link } from 'react-router';
import { LIMITS } from '@owners/rules';
import { FIELD_LABELS, formatValue } from '../format.js';
import { Loaded } from './Page.jsx';

/** `columns` maps each heading to a function from a row to its cell. */
export const Table = ({ label, columns, rows, rowKey = 'id', empty }) =>
  rows.length === 0 ? (
    <p className="card empty">{empty}</p>
  ) : (
    <div className="card table" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading}>{heading}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, at) => (
            <tr key={row[rowKey] ?? at}>
              {Object.entries(columns).map(([heading, cell]) => (
                <td
                  key={heading}
                  data-label={heading}
                  className={heading === 'Actions' ? 'buttons' : undefined}
                >
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );

export const ShowMore = ({ list }) =>
  list.hasNextPage && (
    <button className="more" disabled={list.isFetching} onClick={() => list.fetchNextPage()}>
      Show more
    </button>
  );

/** For `rows` that are all at hand, but may be too many to draw at once. */
export const PagedTable = ({ rows, ...table }) => {
  const [shown, setShown] = useState(LIMITS.page);
  const list = { hasNextPage: shown < rows.length, fetchNextPage: () => setShown(shown * 4) };
  return (
    <>
      <Table rows={rows.slice(0, shown)} {...table} />
      <ShowMore list={list} />
    </>
  );
};

export const ListTable = ({ list, ...table }) => (
  <Loaded query={list}>
    {({ items }) => (
      <>
        <Table rows={items} {...table} />
        <ShowMore list={list} />
      </>
    )}
  </Loaded>
);

export const MemberLink = ({ member }) =>
  member ? <Link to={`/members/${member.id}`}>{member.name}</Link> : 'A deleted member';

export const CarLink = ({ number }) => (
  <Link to={`/vehicles/${number}`}>
    <b>{number}</b>
  </Link>
);

/** Each field's old and new value. Either side is missing when something was added or removed. */
export const Changes = ({ before, after }) => (
  <ul className="changes">
    {Object.keys({ ...before, ...after }).map((field) => (
      <li key={field} className="text">
        <span className="quiet">{FIELD_LABELS[field]}:</span>{' '}
        {[before, after]
          .filter(Boolean)
          .map((side) => formatValue(side[field]))
          .join(' → ')}
      </li>
    ))}
  </ul>
);
