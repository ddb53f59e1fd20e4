<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Majung preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        margin: 16px;
        background: #dde5e5;
        color: #1f2a37;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: 844px;
        border: 8px solid #0b1114;
        border-radius: 44px;
        background: #00c7be;
      }
      iframe.small {
        width: 320px;
        height: 568px;
        border-radius: 16px;
      }
      aside {
        display: grid;
        gap: 12px;
        width: 240px;
        padding: 20px;
        border-radius: 16px;
        background: white;
      }
      h1,
      h2 {
        margin: 0;
        font-size: 16px;
      }
      label,
      #controls,
      #events {
        display: grid;
        gap: 4px;
        overflow-wrap: anywhere;
      }
      #controls {
        gap: 12px;
      }
      select,
      button {
        padding: 8px;
        border: 1px solid #dde2e6;
        border-radius: 8px;
        background: white;
        font: inherit;
        text-align: left;
      }
    </style>
  </head>
  <body>
    <iframe title="Majung" allow="autoplay; clipboard-write"></iframe>
    <aside>
      <h1>Simulated phone</h1>
      <div id="controls"></div>
      <h2>Notifications and opened links</h2>
      <div id="events"></div>
    </aside>
    <script type="module" src="/previewControls.js"></script>
  </body>
</html>
