<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of use · Smaran</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <header><img src="/icon.svg" alt="" width="40" height="40" />Smaran</header>
    <main>
      <h1>Terms of use</h1>
      <p>By using Smaran, you agree to these terms.</p>
      <section class="summary">
        <h2>In short</h2>
        <ul>
          <li>Smaran helps you plan and revise. It cannot promise a score or a seat.</li>
          <li>Your notes, photos and results belong to you.</li>
          <li>Premium renews until you cancel it in your app store.</li>
        </ul>
      </section>
      <section>
        <h2>What Smaran is</h2>
        <p>
          Smaran is a syllabus tracker and revision planner for NEET. It is not connected with the
          National Testing Agency, the National Medical Commission or NCERT.
        </p>
        <p>
          Study times, question counts and suggestions are estimates. Check the official notice for
          the syllabus and the date of your exam.
        </p>
      </section>
      <section>
        <h2>Your account</h2>
        <p>
          You sign in with Google, so keep that account safe. If you are under 18, read these terms
          and the <a href="/privacy">privacy page</a> with a parent or guardian, and use Smaran with
          their permission.
        </p>
      </section>
      <section>
        <h2>Your content</h2>
        <p>
          What you add stays yours. You let us store it and send it to your phones, and nothing
          more. Add only what you have the right to keep, and nothing unlawful.
        </p>
        <p>
          Do not try to reach anyone else’s data or to disrupt the service. We may limit or close an
          account that does.
        </p>
      </section>
      <section>
        <h2>Free plan and Premium</h2>
        <ul>
          <li>
            The free plan backs up your progress, 30 days of study sessions and revision logs, and
            50 photos. Premium backs up your full history and all your photos.
          </li>
          <li>
            Google Play or the App Store charges the price shown before you buy, and renews it each
            period until you cancel there. Refunds follow that store’s rules.
          </li>
          <li>A subscription belongs to one Smaran account.</li>
          <li>When Premium ends, nothing is deleted from your phone.</li>
          <li>Deleting your account or the app does not cancel a subscription.</li>
        </ul>
      </section>
      <section>
        <h2>Availability</h2>
        <p>
          Smaran works offline, but sync and backup may sometimes be unavailable. A change that has
          not synced exists only on your phone. Every plan has technical limits, set far above
          normal study use.
        </p>
        <p>
          As far as the law allows, Smaran is provided as it is. Your rights as a consumer are not
          affected.
        </p>
      </section>
      <section>
        <h2>Changes and leaving</h2>
        <p>
          If these terms change, the new ones will appear on this page. You can stop using Smaran
          and <a href="/delete-account">delete your account</a> at any time.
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
