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
