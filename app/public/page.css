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

/*
 * The server's page for a car's link. It has Vehicle Detail's measures, so that nothing moves when
 * the app takes over. A browser test holds the two together.
 */
#served {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  background: #f8fafc;
  color: #111827;
  font:
    16px / 22px Roboto-Regular,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

#served * {
  box-sizing: border-box;
  margin: 0;
}

#served header {
  background: #dc2626;
  color: #fff;
}

#served header div {
  display: flex;
  align-items: center;
  max-width: 640px;
  min-height: 60px;
  margin: auto;
  padding: 0 4px;
}

#served a {
  display: flex;
  width: 44px;
  height: 44px;
  padding: 10px;
}

#served svg {
  fill: none;
  stroke: #fff;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#served h1,
#served h2 {
  font:
    20px / 27px Roboto-Bold,
    system-ui,
    sans-serif;
}

#served h1 {
  flex: 1;
  padding: 8px;
}

#served main {
  overflow-y: auto;
  padding: 16px max(16px, 50% - 304px) 24px;
}

#served main > h2 {
  padding-top: 88px;
  font-size: 18px;
  line-height: 24px;
  text-align: center;
}

#served .plate,
#served dl {
  border-radius: 12px;
  box-shadow: 0 1px 4px rgba(17, 24, 39, 0.12);
}

#served .plate {
  margin-bottom: 16px;
  padding: 16px;
  background: #374151;
  color: #fff;
}

#served .plate h2 {
  font-size: 48px;
  line-height: 56px;
}

#served .plate p {
  font-size: 14px;
  line-height: 19px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

#served .plate .caption {
  font-size: 12px;
  line-height: 16px;
}

#served .caption,
#served dd {
  font-family: Roboto-Medium, system-ui, sans-serif;
}

#served dl {
  background: #fff;
}

#served dl div {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  column-gap: 16px;
  box-sizing: content-box;
  min-height: 24px;
  padding: 12px 16px;
}

#served dl div + div {
  border-top: 1px solid #f3f4f6;
}

#served dd {
  flex-grow: 1;
  max-width: 100%;
  text-align: right;
  white-space: pre-wrap;
}

#served dt,
#served .blank {
  color: #6b7280;
}

/* The build adds the fonts here. */
