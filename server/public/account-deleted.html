<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Your account is deleted · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>Your account is deleted</h1>
      <p>A receipt is on its way to your email. All the best for what comes next.</p>
      <section>
        <h2>Your phones</h2>
        <p>
          Any phone that is still signed in erases its copy the next time it opens Smaran online.
          Removing the app does the same.
        </p>
      </section>
      <section>
        <h2>Paying for Premium?</h2>
        <p>
          Cancel it in Google Play or the App Store. Deleting your account does not stop the
          payments.
        </p>
      </section>
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>
