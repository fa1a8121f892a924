<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of use · Fifthwise</title>
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>Fifthwise</header>
    <main>
      <h1>Terms of use</h1>
      <p>These terms cover the Fifthwise app and its sync service. Using them means you agree.</p>

      <h2>Your songs are yours</h2>
      <p>
        You keep every right to what you write. When you turn on sync, you allow us to store your
        songs and send them to your devices, and nothing more. Sync only what you have the right to
        copy.
      </p>

      <h2>Your account</h2>
      <p>
        Anyone who can read your email can sign in to your account, so keep your mailbox secure and
        never share a sign-in code. You can delete your account at any time in Settings.
      </p>

      <h2>How sync behaves</h2>
      <p>
        An account holds up to 10,000 songs. If two devices change the same song before they sync,
        both versions are kept, one as a copy. Deleting a song deletes it on all your devices and
        cannot be undone.
      </p>

      <h2>Fair use</h2>
      <p>
        Don't try to reach other people's accounts, overload the service or store anything unlawful.
        We may close an account that does.
      </p>

      <h2>Trial and payment</h2>
      <p>
        The app shows the length of a trial, and the price of any plan, before you start it. When a
        trial or plan ends, your songs stay readable and keep syncing.
      </p>

      <h2>No guarantee</h2>
      <p>
        Fifthwise is provided as it is. Sync can be interrupted or end, and it is not a backup:
        export the songs that matter to you. As far as the law allows, we are not liable for lost
        data. Your rights as a consumer are not affected.
      </p>
    </main>
    <footer><a href="privacy">Privacy</a></footer>
  </body>
</html>
