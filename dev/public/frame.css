/* Places the app and the panel. Sheets are appended to <body> as <div>s, so they get the app's frame too. */
:root {
  --strip-height: 28px;
}
body {
  margin: 0;
  overflow: hidden;
  background: #dde2ee;
}
#root,
body > div {
  position: fixed;
  inset: var(--strip-height) 0 0;
  display: flex;
  overflow: clip;
  transform: translateZ(0);
}
#root {
  background: #f8faff;
}
body > div {
  pointer-events: none;
}
body > div > * {
  pointer-events: auto;
}
/* A phone's multiline input grows with its text, and its scroll bars take no room. */
textarea {
  field-sizing: content;
}
#root *,
body > div * {
  scrollbar-width: none;
}
#panel {
  position: fixed;
  inset: 0 0 auto;
  z-index: 1;
}

@media (min-width: 800px) {
  #root,
  body > div,
  #panel {
    top: 50%;
    bottom: auto;
    height: min(844px, 100vh - 32px);
    translate: 0 -50%;
  }
  #root,
  body > div {
    left: calc(50% - 371px);
    width: 390px;
    border-radius: 32px;
  }
  #root {
    box-shadow:
      0 0 0 6px #0e1d3b,
      0 24px 60px rgb(14 29 59 / 30%);
  }
  #panel {
    left: calc(50% + 51px);
    width: 320px;
  }
}
