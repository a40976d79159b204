<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Oinkpot preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root">Loading…</div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </body>
</html>
