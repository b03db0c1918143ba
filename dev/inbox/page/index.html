<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <nav aria-label="Messages">
      <h1>Local inbox</h1>
      <p id="status">No mail yet. Invitations, verification links and reset links appear here.</p>
      <div id="messages"></div>
    </nav>
    <main hidden>
      <header>
        <h2 id="subject"></h2>
        <p id="addresses"></p>
        <div id="actions"></div>
        <form id="reset-form" hidden>
          <label
            >New password <input name="newPassword" type="password" minlength="8" required
          /></label>
          <button>Set password</button>
        </form>
        <p id="result" role="status"></p>
      </header>
      <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"></iframe>
    </main>
  </body>
</html>
