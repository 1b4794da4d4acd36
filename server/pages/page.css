/*
 * The server's pages have the measures of Home and Vehicle Detail, so that nothing moves when the app
 * takes over. They use the system's font, since Roboto's files would hold the app up.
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
    16px / 22px system-ui,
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

#served .bar {
  display: flex;
  align-items: center;
  max-width: 640px;
  min-height: 60px;
  margin: auto;
  padding: 0 4px;
}

#served header a {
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
  font-size: 20px;
  line-height: 27px;
}

#served .bar h1 {
  flex: 1;
  padding: 8px;
}

#served main {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
  overflow-y: auto;
  padding: 16px max(16px, 50% - 304px) 24px;
}

#served main > h2 {
  padding: 88px 0 62px;
  font-size: 18px;
  line-height: 24px;
  text-align: center;
}

#served .plate,
#served form,
#served dl {
  border-radius: 12px;
  box-shadow: 0 1px 4px rgba(17, 24, 39, 0.12);
}

#served .plate {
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
  font-weight: 500;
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

#served .masthead {
  padding: 76px max(16px, 50% - 304px) 48px;
}

#served .masthead h1 {
  font-size: 32px;
  line-height: 43px;
}

#served .masthead + main {
  margin-top: -40px;
}

#served .masthead p,
#served label,
#served form p,
#served .remark {
  font-size: 14px;
  line-height: 19px;
}

#served p {
  white-space: pre-wrap;
}

#served .remark {
  padding: 12px 12px 12px 44px;
  border-radius: 8px;
  background: #eff6ff;
  color: #1e40af;
}

#served form {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  padding: 16px;
  background: #fff;
}

#served label {
  width: 100%;
  color: #374151;
  font-weight: 500;
}

#served input,
#served button {
  height: 50px;
  border-radius: 8px;
  font: inherit;
}

#served input {
  flex: 1 1 120px;
  width: 0;
  padding: 12px;
  border: 1px solid #d1d5db;
  outline-color: #dc2626;
}

#served button {
  padding: 0 16px;
  border: 0;
  background: #dc2626;
  color: #fff;
  font-weight: 700;
}

#served form p {
  width: 100%;
  color: #b91c1c;
}
