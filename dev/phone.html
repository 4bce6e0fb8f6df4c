<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Homefelt</title>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg width="42" height="18" viewBox="0 0 56 24">
        <path
          d="M12 20h.01M2 8.8a15 15 0 0 1 20 0M5 12.9a10 10 0 0 1 14 0M8.5 16.4a5 5 0 0 1 7 0M54 11v4"
        />
        <rect x="31" y="7" width="19" height="12" rx="3" fill="currentColor" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>
