<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F4EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A1622" media="(prefers-color-scheme: dark)" />
    <title>Sail Loft</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      /* The theme's page colour. The page is painted before any script has loaded. */
      html {
        background: #f7f4ec;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a1622;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* Pulling a list down must not reload the page under a form. */
      html,
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Sail Loft needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
