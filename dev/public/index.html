<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Majung</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      #root {
        display: flex;
        word-break: keep-all;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline input is as tall as its text. */
      textarea {
        field-sizing: content;
      }
      /* A browser would scroll a sheet's frame to a field that is focused while it slides in. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
