<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F5F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#131312" media="(prefers-color-scheme: dark)" />
    <title>Skinscan</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#eceae2, #0b0b0a);
      }
      #root {
        display: flex;
        max-width: 560px;
        margin: 0 auto;
        background: light-dark(#f6f5f0, #131312);
      }
    </style>
  </head>
  <body>
    <noscript>Skinscan needs JavaScript.</noscript>
    <div id="root">
      <p id="not-loaded" role="alert" hidden style="padding: 16px; font: 16px/22px sans-serif">
        Skinscan did not load. Check your connection, then <a href="">try again</a>.
      </p>
    </div>
  </body>
</html>
