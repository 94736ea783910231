<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>Delete your account</h1>
      <p>We will email you a link. Nothing is deleted until you open it and confirm.</p>
      <form method="post">
        <label for="email">Google email that you use for Smaran</label>
        <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required />
        <button class="button">Email me the link</button>
      </form>
      <section>
        <h2>What gets deleted</h2>
        <p>
          Your account, progress, notes, photos, tasks, study time and mock tests. We keep only a
          random ID, so that your phones know to erase their copies.
        </p>
      </section>
      <section>
        <h2>Paying for Premium?</h2>
        <p>
          Cancel it in Google Play or the App Store. Deleting your account does not stop the
          payments.
        </p>
      </section>
      <section>
        <h2>Still have the app?</h2>
        <p>
          Open <b>Settings</b> and tap <b>Delete my data</b>. It takes effect at once, with no email
          to wait for.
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
