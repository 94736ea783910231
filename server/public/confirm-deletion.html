<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Delete your account for good? · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>Delete your account for good?</h1>
      <p>This cannot be undone. To keep your account, just close this page.</p>
      <!-- With no action, the form posts to this page's URL, which holds the token. -->
      <form method="post">
        <h2>You will lose</h2>
        <ul>
          <li>Your progress, revisions, XP and streak</li>
          <li>Your notes and photos</li>
          <li>Your tasks, study time and mock tests</li>
        </ul>
        <button class="button danger">Delete my account</button>
      </form>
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
