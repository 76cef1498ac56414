<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
    <style>
      /* A page is as wide as the view. A phone scrolls and pinches the view, and a browser sizes it to the page. */
      html {
        scrollbar-width: none;
      }
      body {
        display: grid;
        align-items: center;
        min-height: 100vh;
        margin: 0;
      }
      canvas {
        width: 100%;
      }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body></body>
</html>
