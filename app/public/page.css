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

/* Icons keep their size in a row, as React Native's do. */
#root svg {
  flex-shrink: 0;
}

/* The build adds the fonts here. */
