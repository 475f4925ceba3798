<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Embossa</title>
    <link rel="stylesheet" href="/frame.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel" aria-label="Demo tools"></aside>
  </body>
</html>
