/**
 * The second half of a double click would repeat the first, or press whatever the answer has put
 * under the pointer, such as the Done under a code that is shown once.
 */
export const ignoreDoubleClicks = () =>
  document.addEventListener(
    'click',
    (event) => {
      if (event.detail < 2 || !event.target.closest('button, a')) return;
      event.preventDefault();
      event.stopPropagation();
    },
    { capture: true },
  );
