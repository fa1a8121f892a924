<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Fifthwise</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>Fifthwise</header>
    <main>
      <h1>Privacy</h1>
      <p>
        Fifthwise works without an account. Until you sign in to sync, the app sends us nothing. It
        has no adverts, analytics or trackers, and these pages set no cookies.
      </p>

      <h2>What the sync server stores</h2>
      <dl>
        <dt>Your email address</dt>
        <dd>With the date of your first sign-in. Kept until you delete your account.</dd>
        <dt>Your songs</dt>
        <dd>
          Titles, chords, lyrics, each song's settings, when it was made and last edited, and a
          random number for each installation of the app that edited it. Kept until you delete the
          song or your account.
        </dd>
        <dt>A record of each deleted song</dt>
        <dd>
          Without its title, lyrics or chords, so that your other devices delete it too. Removed
          after 30 days.
        </dd>
        <dt>Sign-in codes</dt>
        <dd>
          As a hash, with the address that the code was sent to. A code is removed when it is used,
          or soon after its 10 minutes are up.
        </dd>
        <dt>Signed-in devices</dt>
        <dd>
          A hash of each device's sign-in key, and when it was last used. Removed when you sign out,
          or after 90 days without use.
        </dd>
        <dt>Counts of sign-in attempts</dt>
        <dd>
          Filed under a hash of your email address and of your IP address, to stop people guessing
          codes. Removed after about a day.
        </dd>
      </dl>

      <h2>Who can see it</h2>
      <p>
        We use this data only to sign you in and to sync your songs. Other users cannot see it.
        Songs are not end-to-end encrypted, so the people who run the server can read them. The
        service that delivers our email sees your address and your sign-in code.
      </p>
      <p>The sync server's logs hold no email addresses, IP addresses, codes or songs.</p>

      <h2>Deleting your data</h2>
      <p>
        Delete your account in the app's Settings. Your address, songs, codes and signed-in devices
        leave the server's database at once. Copies in its backups remain until those backups are
        replaced. The songs on your own devices stay there.
      </p>

      <h2>Questions</h2>
      <p>Reply to any sign-in email to reach the people who run this server.</p>
    </main>
    <footer><a href="terms">Terms of use</a></footer>
  </body>
</html>
