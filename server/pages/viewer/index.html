<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Document viewer</title>
    <link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="container" role="main" tabindex="0" aria-label="Document">
      <div id="pages" class="pdfViewer"></div>
    </div>
    <p id="status" role="status">Opening…</p>
    <nav id="toolbar" aria-label="Zoom" hidden>
      <button id="zoom-out" type="button" aria-label="Zoom out">−</button>
      <span id="position"></span>
      <button id="zoom-in" type="button" aria-label="Zoom in">+</button>
    </nav>
  </body>
</html>
