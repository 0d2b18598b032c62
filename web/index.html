<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#b91c1c" />
    <title>Janitorial Staff</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.svg" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="stylesheet" href="./app.css" />
    <!-- server settings -->
    <script type="module" src="../index.web.js"></script>
  </head>
  <body>
    <noscript
      >This app needs JavaScript. Esta aplicación necesita JavaScript.</noscript
    >
    <div id="root"></div>
  </body>
</html>
