<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Footing preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/assets/node_modules/@fontsource-variable/inter/opsz.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Footing" src="/device.html"></iframe>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script src="/serviceAddresses.js"></script>
    <script src="/panel.js"></script>
  </body>
</html>
