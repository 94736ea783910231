<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Check your email · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>Check your email</h1>
      <p>If that address has a Smaran account, a link is on its way. It works for one hour.</p>
      <section>
        <h2>No email?</h2>
        <ul>
          <li>Wait a few minutes, and look in your spam folder.</li>
          <li>Use the Google address that you sign in with.</li>
          <li>We send at most three links in an hour.</li>
        </ul>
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
