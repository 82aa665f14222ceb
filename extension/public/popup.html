<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <title>Belfry Browser Link</title>
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="styles.css" />
    <script src="popup.js" defer></script>
  </head>
  <body>
    <header>
      <img src="logo.svg" alt="" width="30" height="30" />
      <strong>Belfry</strong>
      <span>Browser Link</span>
    </header>
    <main aria-live="polite"></main>
  </body>
</html>
