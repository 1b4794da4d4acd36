import { useState } from 'react';
import { Link, useSearchParams } from 'react-router';
import { PLACE_LEVELS, placeAt, UNKNOWN } from '@owners/rules';
import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { FormDialog, DialogButton } from '../components/Dialog.jsx';
import { Field } from '../components/Form.jsx';
import { Failure, Loaded, Notice, Page } from '../components/Page.jsx';
import { Table } from '../components/Table.jsx';
import { RenamePlace } from '../dialogs/RenamePlace.jsx';
import { pluralize, FIELD_LABELS, formatCount } from '../format.js';

const linkTo = (path) => `/places?${new URLSearchParams(placeAt(path))}`;

const RenameButton = (props) => <DialogButton dialog={RenamePlace} {...props} />;

const formatPath = (path) => path.join(' › ') || 'World';

const Section = ({ title, path, columns, children }) => {
  const { data, error, refetch } = useData(path);
  return (
    <>
      <Failure error={error} onRetry={refetch} />
      {data?.items.length > 0 && (
        <section className="card">
          <h2>{title}</h2>
          <p>{children}</p>
          <Table label={title} rows={data.items} columns={columns} />
        </section>
      )}
    </>
  );
};

const Twins = ({ onSuccess }) => (
  <Section
    title="Places that look like twins"
    path="/admin/places/twins"
    columns={{
      In: ({ within }) => <Link to={linkTo(within)}>{formatPath(within)}</Link>,
      Names: ({ places }) =>
        places.map(({ name, cars }) => `${name} (${formatCount(cars)})`).join(', '),
      Actions: ({ within, places, suggestion }) => {
        const { name, cars } = places.findLast((place) => place.name !== suggestion);
        return (
          <RenameButton
            key={[...within, name].join()}
            label="Merge"
            path={[...within, name]}
            count={cars}
            suggestion={suggestion}
            onSuccess={onSuccess}
          />
        );
      },
    }}
  >
    Nothing is merged until you say so.
  </Section>
);

const ForgetMerge = ({ merge, ...dialog }) => (
  <FormDialog
    title="Forget a merge"
    submitLabel="Forget"
    perform={() => client.delete(`/admin/places/merges/${merge.id}`)}
    {...dialog}
  >
    <p>
      “{merge[merge.level]}” will no longer be read as “{merge.name}”. No car changes now, but a
      file with the old name will bring that place back.
    </p>
  </FormDialog>
);

const MoveRegion = ({ region, ...dialog }) => (
  <FormDialog
    title={`Move ${region} to a country`}
    submitLabel="Move"
    perform={({ country }) => client.post('/admin/places/move', { region, country })}
    {...dialog}
  >
    <p>Its cars keep their region and city.</p>
    <Field label="Country" name="country" required />
  </FormDialog>
);

const Merges = () => (
  <Section
    title="Remembered merges"
    path="/admin/places/merges"
    columns={{
      In: (merge) =>
        formatPath(
          PLACE_LEVELS.slice(0, PLACE_LEVELS.indexOf(merge.level)).map(
            (level) => merge[level] ?? UNKNOWN,
          ),
        ),
      'Old name': (merge) => merge[merge.level],
      'Read as': (merge) => merge.name,
      Actions: (merge) => <DialogButton dialog={ForgetMerge} label="Forget" merge={merge} />,
    }}
  >
    Imports and the vehicle form follow these, so that an old name does not come back.
  </Section>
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
        <>
          {level === 'region' && path[0] === UNKNOWN && (
            <DialogButton
              dialog={MoveRegion}
              label="Move to a country"
              region={row.region}
              onSuccess={setRenamed}
            />
          )}
          <RenameButton
            label="Rename or merge"
            path={[...path, row[level]]}
            count={row.count}
            neighbours={neighbours}
            onSuccess={setRenamed}
          />
        </>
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
          {pluralize(renamed.cars + renamed.joins, 'car')} now in {renamed.name}.
        </Notice>
      )}
      {path.length === 0 && <Twins onSuccess={setRenamed} />}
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
      {path.length === 0 && <Merges />}
    </Page>
  );
};
