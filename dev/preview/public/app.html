<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ayumi</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/device.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar"></div>
    <div class="home-indicator"></div>
    <script>
      async function showBundleError() {
        const { message } = await (await fetch('/app.js')).json();
        const output = document.createElement('pre');
        output.className = 'notice';
        output.textContent = message.replace(/\u001b\[\d+m/g, '');
        document.querySelector('#root').append(output);
      }
    </script>
    <script src="/app.js" onerror="showBundleError()"></script>
  </body>
</html>
