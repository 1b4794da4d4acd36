import { useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { PLACE_LEVELS, placeAt, UNKNOWN } from '@owners/rules';
import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { FormDialog, DialogButton } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { Loaded, Notice, Page } from '../components/Page.jsx';
import { Table } from '../components/Table.jsx';
import { pluralize, FIELD_LABELS, formatCount } from '../format.js';

const linkTo = (path) => `/places?${new URLSearchParams(placeAt(path))}`;

const Rename = ({ path, count, neighbours, ...dialog }) => (
  <FormDialog
    title={`Rename or merge ${path.at(-1)}`}
    submitLabel="Save"
    perform={({ name }) => client.post('/admin/places/rename', { ...placeAt(path), name })}
    {...dialog}
  >
    <p>
      This changes {pluralize(count, 'car')}. To merge two places, give this one the other’s name.
    </p>
    <Field label="New name" name="name" list="neighbours" defaultValue={path.at(-1)} required />
    <datalist id="neighbours">
      {neighbours.map((name) => (
        <option key={name} value={name} />
      ))}
    </datalist>
  </FormDialog>
);

export const Places = () => {
  const [params] = useSearchParams();
  const path = ['country', 'region'].map((level) => params.get(level)).filter(Boolean);
  const level = PLACE_LEVELS[path.length];
  const [renamed, setRenamed] = useState(null);

  const columns = (neighbours) => ({
    [FIELD_LABELS[level]]: (row) =>
      level === 'city' ? row.city : <Link to={linkTo([...path, row[level]])}>{row[level]}</Link>,
    Cars: (row) => formatCount(row.count),
    Actions: (row) =>
      row[level] !== UNKNOWN && (
        <DialogButton
          dialog={Rename}
          label="Rename or merge"
          path={[...path, row[level]]}
          count={row.count}
          neighbours={neighbours}
          onSuccess={setRenamed}
        />
      ),
  });

  return (
    <Page title="Places">
      <nav className="tools" aria-label="Levels">
        {['World', ...path].map((name, depth) =>
          depth === path.length ? (
            <b key={depth}>{name}</b>
          ) : (
            <span key={depth}>
              <Link to={linkTo(path.slice(0, depth))}>{name}</Link> ›
            </span>
          ),
        )}
      </nav>
      {renamed && (
        <Notice tone="good">
          {pluralize(renamed.cars, 'car')} now in {renamed.name}.
        </Notice>
      )}
      <Loaded query={useData('/locations', placeAt(path))}>
        {({ items }) => (
          <Table
            label="Places"
            rows={items}
            rowKey={level}
            columns={columns(items.map((row) => row[level]).filter((name) => name !== UNKNOWN))}
            empty="There are no cars here."
          />
        )}
      </Loaded>
    </Page>
  );
};
