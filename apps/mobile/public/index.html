<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <script>
      // The plain page. It is ES5, and the server's Content-Security-Policy holds its hash.
      (function () {
        var isTooOld = !([].findLast && window.structuredClone);

        function showPlainPage() {
          var root = document.getElementById('root');
          if (!root || root.querySelector('div, .plain')) return;
          var code = /^\/j\/(\w{3})-?(\w{3})-?(\w{3})\b/.exec(location.pathname);
          var html = '<main class="plain">';
          html += isTooOld ? '<h1 id="old">This browser is too old</h1>' : '<h1 id="failed">This page didn’t load</h1>';
          if (!isTooOld) html += '<p><a id="retry" href="">Check your connection, then try again.</a></p>';
          html += '<p id="elsewhere">Open this address in an up-to-date browser, here or on another device.</p>';
          html += '<p><b></b></p>';
          if (code) html += '<p id="code">Meeting code</p><h2>' + code.slice(1).join('-').toUpperCase() + '</h2>';
          root.innerHTML = html + '</main>';
          root.querySelector('b').textContent = location.href;
          // With no root, the app can't start over it.
          if (isTooOld) root.id = '';
          document.head.appendChild(document.createElement('script')).src = '/plain-words.js';
        }

        function onError(event) {
          if (/\/_expo\//.test(event.filename || event.target.src)) setTimeout(showPlainPage);
        }
        addEventListener('error', onError, true);
        if (isTooOld) document.addEventListener('readystatechange', showPlainPage);
      })();
    </script>
  </head>
  <body>
    <noscript>This meeting app needs JavaScript. Turn it on, or open this address in another browser.</noscript>
    <div id="root"></div>
  </body>
</html>
