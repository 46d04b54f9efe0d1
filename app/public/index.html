<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0A4A30" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon.svg') center / 64px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>This page needs JavaScript. You can still <a href="/">browse jobs</a>.</noscript>
    <div id="root"></div>
  </body>
</html>
