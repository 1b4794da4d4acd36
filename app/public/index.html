<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <link rel="stylesheet" href="/page.css" />
    <div id="root"></div>
  </body>
</html>
