<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Embossa</title>
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="notifyParent.js"></script>
  </head>
  <body>
    <main><p>Returning to Embossa…</p></main>
  </body>
</html>
