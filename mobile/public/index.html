<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B0B0E" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0b0e;
        color: #f5f5f7;
        color-scheme: dark;
      }
      #root {
        display: flex;
        max-width: 560px;
        margin: 0 auto;
      }
    </style>
  </head>
  <body>
    <noscript>Wellness Habit Builder needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
