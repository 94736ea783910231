<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>We can’t do that right now · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>We can’t do that right now</h1>
      <p>Nothing has been deleted. Please try again in a little while.</p>
      <section>
        <h2>Still have the app?</h2>
        <p>
          Open <b>Settings</b> and tap <b>Delete my data</b>. It takes effect at once, with no email
          to wait for.
        </p>
      </section>
      <a class="button" href="/delete-account">Try again</a>
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>
