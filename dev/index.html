<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chalkline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <!-- The frame gives the app its own window, so that sheets and dimensions match a phone's. -->
    <iframe id="phone" title="Chalkline" src="./phone.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
