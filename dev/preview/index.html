<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Dandali preview</title>
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: #dde1ea;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 28px;
        background: #f7f8fa;
      }
      #phone {
        outline: 8px solid #111418;
      }
      @media (max-width: 860px) {
        #inbox {
          display: none;
        }
      }
      @media (max-width: 480px) {
        #phone {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe
      id="phone"
      title="Dandali"
      src="app.html"
      allow="camera; microphone; clipboard-write; autoplay"
    ></iframe>
    <iframe id="inbox" title="Development inbox" src="../dev/inbox"></iframe>
  </body>
</html>
