<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Pipit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      #root:empty {
        background: #14213d;
      }
      /* On a phone, icons, tab labels and photo cards do not follow the text size. */
      [style*='Ionicons'],
      [data-testid='card-overlay'],
      a[role='tab'] {
        text-size-adjust: 100%;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p style="margin: auto; font: 16px Barlow-Regular">Building the preview…</p>
    </div>
    <script src="app.js" defer></script>
  </body>
</html>
