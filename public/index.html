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
      /* Two of the theme's colours. The page is painted before any script has loaded. */
      html {
        background: #f7f4ec;
        --sunken: #ece8dc;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0a1622;
          --sunken: #1e344a;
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
      body {
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }

      /* React Native's defaults, for src/platform/elements.web.tsx. In a layer, any other style beats them. */
      @layer defaults {
        .view {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          align-items: stretch;
          box-sizing: border-box;
          min-width: 0;
          min-height: 0;
          border: 0 solid;
        }
        button.view {
          margin: 0;
          padding: 0;
          background: none;
          font: inherit;
          text-align: start;
          cursor: pointer;
          touch-action: manipulation;
        }
        .sideways {
          flex-direction: row;
          flex-shrink: 1;
          flex-grow: 1;
          overflow: auto hidden;
          scrollbar-width: none;
        }
        .words {
          box-sizing: border-box;
          border: 0 solid;
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        .unbroken {
          white-space: nowrap;
        }
        .clamped {
          display: -webkit-box;
          -webkit-box-orient: vertical;
          overflow: clip;
        }
      }
      .faded:enabled:active {
        opacity: 0.8;
      }
      .sunken:enabled:active {
        background-color: var(--sunken);
      }

      /* For the rows of a list. The browser lays out and paints only those that changed. */
      .apart {
        contain: layout style;
      }
      .slide {
        position: relative;
        touch-action: pan-y pinch-zoom;
        -webkit-user-select: none;
        user-select: none;
      }

      /* For src/platform/navigators.web.tsx. A covered screen keeps its layout, and so comes back at once. */
      .scenes {
        position: relative;
        flex: 1;
      }
      .scene {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      .scene[aria-hidden='true'] {
        z-index: -1;
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .scene[aria-hidden='true'] {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Sail Loft needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
