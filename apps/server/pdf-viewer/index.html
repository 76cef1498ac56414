<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      canvas {
        position: fixed;
        width: 100%;
        height: 100%;
        object-fit: contain;
      }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body></body>
</html>
