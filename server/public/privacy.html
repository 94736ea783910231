<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>Privacy</h1>
      <p>What Smaran stores about you, why, and for how long.</p>
      <section class="summary">
        <h2>In short</h2>
        <ul>
          <li>Your study data is encrypted on your phone and on our server.</li>
          <li>We use it only to back it up and keep your phones in step.</li>
          <li>We do not sell it or share it.</li>
          <li>You can delete all of it whenever you like.</li>
        </ul>
      </section>
      <section>
        <h2>What our server stores</h2>
        <ul>
          <li>
            <b>Your account:</b> the ID that Google gives your account, your email address, and a
            scrambled sign-in token for each phone, which expires after 180 days without use.
          </li>
          <li>
            <b>Your settings:</b> name, class, exam date, daily goal, revision limit and intervals,
            reminder time, day start and theme.
          </li>
          <li>
            <b>Your topics:</b> the dates on which you completed, revised, moved or unticked each
            one, with your notes and photos.
          </li>
          <li>
            <b>Your study time:</b> each study session with its topic, start time and length, and a
            log of when each revision was due and done.
          </li>
          <li>
            <b>Your plans and tests:</b> tasks, suggestions that you added or dismissed, upcoming
            tests and mock test results.
          </li>
          <li>
            <b>Your purchase:</b> the store, its reference for your subscription, the expiry
            date and when we last checked it. We never see your card or UPI details.
          </li>
        </ul>
        <p>
          Server logs record the time, kind and result of each request, with your Smaran account ID.
          They hold nothing that you wrote. Your IP address is held briefly in memory to limit
          abuse.
        </p>
      </section>
      <section>
        <h2>How long it stays</h2>
        <p>With Premium, everything stays until you delete your account.</p>
        <p>
          On the free plan, our server removes study sessions and revision logs once they are more
          than 30 days old. Your phone keeps its own copy. If Premium ends, this starts 30 days
          later.
        </p>
        <p>
          <b>Your daily totals stay after that.</b> We keep the date and minutes of each study
          session, without its topic or start time, and the dates on which you completed and revised
          topics. A new phone needs them to show the same progress, XP and streak.
        </p>
        <p>
          When you delete a single item, such as a task or a study session, we keep it and its
          content, marked as deleted, so that your other phones remove it too. We also keep the last
          version of a note from each of your phones, even after you change it on another. On both
          plans, these are erased with your account. The image of a deleted photo is erased as soon
          as your phone syncs.
        </p>
      </section>
      <section>
        <h2>How it is protected</h2>
        <p>
          Your data travels over an encrypted connection. Your settings, study data and photos are
          encrypted before they reach our database. Our server holds the key, so this is not
          end-to-end encryption.
        </p>
        <p>
          Some details are stored without that encryption so that the server can look them up: your
          Google ID, email address and purchase; each item’s kind, time of last change, whether it is deleted, and its ID, which
          can name a topic, a date and a random ID for your phone; the dates of study sessions and revision logs; and when each photo was uploaded.
        </p>
      </section>
      <section>
        <h2>Who else is involved</h2>
        <ul>
          <li><b>Google</b> signs you in, and gives us your name, your email address and a link to your profile picture. We do not keep that link.</li>
          <li>
            <b>Google Play or the App Store</b> takes your payment. We ask it whether your
            subscription is active.
          </li>
          <li>
            <b>Our mail service</b> gets your email address only to deliver a deletion link or
            receipt.
          </li>
        </ul>
        <p>
          The short notes on suggestions come from an AI model on our own server. It sees only the
          kind of suggestion and the titles of the topic and chapter. Smaran has no trackers, and
          these pages set no cookies.
        </p>
      </section>
      <section>
        <h2>Deleting your data</h2>
        <p>
          In the app, open <b>Settings</b> and tap <b>Delete my data</b>. Without the app,
          <a href="/delete-account">ask for a deletion link</a>.
        </p>
        <p>
          Your account and everything in it are erased from our database at once. We keep only its
          random ID, so that your other phones erase their copies when they next connect. Earlier
          logs and backups remain until they are replaced; if we restore a backup, we repeat your
          deletion.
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
