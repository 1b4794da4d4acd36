import { useEffect, useId, useRef, useState } from 'react';
import { useLocation } from 'react-router';
import { create } from 'zustand';
import { mayDiscard } from '../useLeaveGuard.js';
import { Form } from './Form.jsx';
import { Failure } from './Page.jsx';

/** Open for as long as it is rendered. With no `onClose`, it cannot be dismissed. */
export const Dialog = ({ title, onClose, wide, opaque, children }) => {
  const dialog = useRef();
  const titleId = useId();
  useEffect(() => {
    const opener = document.activeElement;
    dialog.current.showModal();
    return () => opener?.focus();
  }, []);
  // Escape has closed it by now: a page cannot always prevent that.
  const dismissed = () => {
    if (onClose && mayDiscard(dialog.current)) onClose();
    else dialog.current.showModal();
  };
  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      className={[wide && 'wide', opaque && 'opaque'].filter(Boolean).join(' ')}
      onClose={dismissed}
    >
      <h2 id={titleId}>{title}</h2>
      {children}
    </dialog>
  );
};

export const FormDialog = ({ title, wide, onClose, onSuccess, ...form }) => (
  <Dialog title={title} wide={wide} onClose={onClose}>
    <Form
      onCancel={onClose}
      onSuccess={(result) => {
        onClose();
        onSuccess?.(result);
      }}
      {...form}
    />
  </Dialog>
);

/** Takes the focus itself, so that a second Enter on the form's button does not press Done. */
const Result = ({ onClose, children }) => {
  const shown = useRef();
  useEffect(() => shown.current.focus(), []);
  return (
    <div ref={shown} tabIndex={-1} className="result">
      {children}
      <div className="actions">
        <button onClick={onClose}>Done</button>
      </div>
    </div>
  );
};

/** A form whose answer is shown in its place, by `showResult`, since it cannot be had again. */
export const ResultDialog = ({ title, wide, onClose, showResult, ...form }) => {
  const [result, setResult] = useState(null);
  return (
    <Dialog title={title} wide={wide} onClose={onClose}>
      {result ? (
        <Result onClose={onClose}>{showResult(result)}</Result>
      ) : (
        <Form onSuccess={setResult} onCancel={onClose} {...form} />
      )}
    </Dialog>
  );
};

const useOpenDialog = create(() => ({ opener: null, element: null }));
const closeDialog = () => useOpenDialog.setState({ opener: null, element: null });

/**
 * Shows the open dialog outside the row that opened it, so that the dialog stays if the row goes.
 */
export const DialogHost = () => {
  const { pathname } = useLocation();
  useEffect(() => closeDialog, [pathname]);
  return useOpenDialog(({ element }) => element);
};

/** A button that opens `dialog`, a component that gets `onClose` and the other props given here. */
export const DialogButton = ({ dialog: Opened, label, main, ...props }) => {
  const id = useId();
  const isOpen = () => useOpenDialog.getState().opener === id;
  // A late answer must not close a dialog that was opened since.
  const element = <Opened key={id} onClose={() => isOpen() && closeDialog()} {...props} />;
  const show = () => useOpenDialog.setState({ opener: id, element });
  useEffect(() => {
    if (isOpen()) show();
  });
  return (
    <button className={main ? 'main' : undefined} onClick={show}>
      {label}
    </button>
  );
};

/**
 * For a dialog that needs fresh data: calls `children` with it, or says why it could not be had.
 */
export const DialogLoader = ({ query, title, onClose, children }) => {
  if (query.data) return children(query.data);
  return (
    query.error && (
      <Dialog title={title} onClose={onClose}>
        <Failure error={query.error} onRetry={query.refetch} />
      </Dialog>
    )
  );
};
