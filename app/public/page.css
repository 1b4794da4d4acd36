/* In a file, because the content security policy allows no inline styles. */
html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f8fafc;
}

#root {
  display: flex;
}

/*
 * The navigator takes a covered screen out of the layout. Its list then measures as empty and
 * scrolled to the top, and loses its place. Hidden like this, it keeps its size.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
