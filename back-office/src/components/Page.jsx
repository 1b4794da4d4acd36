export const Page = ({ title, actions, children }) => (
  <main className="page">
    <title>{`${title} · Back office`}</title>
    <header>
      <h1>{title}</h1>
      <div className="actions">{actions}</div>
    </header>
    {children}
  </main>
);

export const Notice = ({ tone = 'info', children }) => (
  <div className={`notice ${tone}`} role={tone === 'bad' ? 'alert' : 'status'}>
    {children}
  </div>
);

export const Failure = ({ error, onRetry }) =>
  error && (
    <Notice tone="bad">
      {error.message} {onRetry && <button onClick={() => onRetry()}>Retry</button>}
    </Notice>
  );

export const Loading = () => <p className="quiet">Loading…</p>;

/** Calls `children` with the query's data, and stands in for it while it loads or when it fails. */
export const Loaded = ({ query: { data, error, refetch }, children }) => (
  <>
    <Failure error={error} onRetry={refetch} />
    {data ? children(data) : !error && <Loading />}
  </>
);

const TONES = {
  pending: 'waiting',
  open: 'waiting',
  verified: 'good',
  resolved: 'good',
  used: 'good',
  expired: 'bad',
  revoked: 'bad',
  suspended: 'bad',
  left: 'waiting',
};

export const Pill = ({ children, tone = TONES[children] }) => (
  <span className={`pill ${tone}`}>{children}</span>
);

/** `options` are `[value, label]`. */
export const Filter = ({ label, options, value, onChange }) => (
  <div className="filter" role="group" aria-label={label}>
    {options.map(([option, text]) => (
      <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
        {text}
      </button>
    ))}
  </div>
);

export const SearchBox = ({ label, value, onChange }) => (
  <input
    type="search"
    aria-label={label}
    placeholder={label}
    maxLength={100}
    value={value}
    onChange={(event) => onChange(event.target.value)}
  />
);
