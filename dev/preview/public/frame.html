<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Porchlight preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 56px;
        height: 100vh;
        margin: 0;
        background: #e4eaf4;
        color: #33415c;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 56px);
        border: 10px solid #020817;
        border-radius: 32px;
        background: #071a3d;
        box-shadow: 0 24px 60px rgb(7 26 61 / 30%);
      }
      aside {
        width: 240px;
      }
      h1 {
        margin: 0;
        color: #0e1c36;
        font-size: 22px;
      }
      a {
        display: block;
        padding: 4px 0;
        color: #1459c0;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <iframe title="Porchlight" allow="camera; microphone; autoplay; web-share"></iframe>
    <aside>
      <h1>Porchlight preview</h1>
      <p>Each browser tab is a separate phone, with its own sign-in.</p>
      <a href="/" target="_blank" rel="noopener">Open another phone</a>
      <a id="inbox-link" target="_blank" rel="noopener">Open the mail inbox</a>
    </aside>
    <script>
      const phone = document.querySelector('iframe');
      phone.src = `/${window.location.search}`;
      window.history.replaceState(null, '', window.location.pathname);
      window.addEventListener('message', ({ source, data }) => {
        if (source === phone.contentWindow && data.inboxUrl) {
          document.querySelector('#inbox-link').href = data.inboxUrl;
        }
      });
    </script>
  </body>
</html>
