<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#000000" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>Rigyard</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /*
       * A covered list that has no height mounts every row and loses its place. `visibility` is
       * inherited, so a change restyles the whole screen; `content-visibility` keeps that work.
       */
      #root div[style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        @supports not (content-visibility: hidden) {
          visibility: hidden;
        }
      }
      :focus-visible {
        outline: 2px solid #fff;
        outline-offset: 2px;
        z-index: 1;
      }
      /* A field shows its focus on the box around it. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      @media screen {
        #paper {
          display: none;
        }
      }
      @media print {
        @page {
          margin: 16mm;
        }
        :is(html, body):has(#paper) {
          height: auto;
          overflow: visible;
          background: #fff;
          color-scheme: light;
        }
        #paper ~ * {
          display: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Rigyard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
