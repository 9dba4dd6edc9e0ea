<!doctype html>
<html lang="zh-Hans" data-api-base-url="%API_BASE_URL%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Gewu preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #8b8b96;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="%BUNDLE_URL%"></script>
  </body>
</html>
