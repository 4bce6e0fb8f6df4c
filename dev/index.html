<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Homefelt preview</title>
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
