<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baytill preview</title>
    <link rel="icon" href="data:," />
    <!-- Chromium checks all that an origin has stored before it opens any of it. A phone has no such wait. -->
    <script>
      indexedDB.databases();
    </script>
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="tools" aria-label="Preview tools">
      <select id="connection" aria-label="Preview connection">
        <option value="online">Online</option>
        <option value="offline">Offline</option>
        <option value="dead">Dead Wi-Fi (says online)</option>
      </select>
      <select id="camera" aria-label="Preview camera">
        <option value="allowed">Camera on</option>
        <option value="denied">Camera denied</option>
      </select>
      <a href="/mail" target="_blank">Inbox</a>
      <a href="/printer" target="_blank">Paper</a>
      <output id="opened"></output>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
