<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nearside phone preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div class="phone">
      <iframe src="/" title="Nearside on the simulated phone"></iframe>
      <div id="system-ui"></div>
    </div>
    <main>
      <h1>Around the phone</h1>
      <p class="note">
        The frame runs the real app on a simulated phone. These controls play Android and the
        outside world.
      </p>
      <div id="panel"></div>
    </main>
  </body>
</html>
