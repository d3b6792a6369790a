<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pipit preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="preview.css" />
  </head>
  <body>
    <iframe
      id="phone"
      title="Phone"
      src="phone.html"
      allow="autoplay; clipboard-read; clipboard-write"
    ></iframe>
    <aside id="controls" aria-label="Preview controls"></aside>
  </body>
</html>
