<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight</title>
    <link rel="icon" href="data:," />
    <script>
      // An iframe gives the app a phone's window size, which a narrow element would not.
      if (window.top === window && window.innerWidth > 1000) {
        window.location.replace(`/frame.html${window.location.search}`);
      }
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* The picker's own text is transparent, and its options would inherit that. */
      option {
        color: #0e1c36;
      }
      select {
        cursor: pointer;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
