:root {
  color-scheme: light;
}
body {
  margin: 0;
  background: #eef1f6;
  color: #475569;
  font:
    600 14px system-ui,
    sans-serif;
}
#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}
#pages {
  padding-bottom: 80px;
}
#pages img {
  display: block;
  margin: 0 auto;
}
#status {
  position: absolute;
  inset: 40% 24px auto;
  text-align: center;
}
#toolbar:not([hidden]) {
  position: fixed;
  bottom: 16px;
  left: 50%;
  display: flex;
  align-items: center;
  transform: translateX(-50%);
  border-radius: 24px;
  background: #0e1d3b;
  color: #fff;
  white-space: nowrap;
}
#toolbar button {
  width: 52px;
  height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font-size: 22px;
}
#toolbar button:active {
  opacity: 0.6;
}
