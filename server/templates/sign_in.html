<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Fifthwise sign-in code</title>
  </head>
  <body style="margin: 0; background: #ffffff; color: #1c1917; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 40px 24px">
          <p style="margin: 0 0 24px; font-size: 17px; font-weight: 700">Fifthwise</p>
          <h1 style="margin: 0 0 8px; font-size: 28px; line-height: 34px">Your sign-in code</h1>
          <p style="margin: 0 0 24px; font-size: 16px; line-height: 24px">
            Enter it in the app to sync your songs. It works once, for the next {minutes} minutes.
          </p>
          <p style="margin: 0 0 24px; padding: 24px 0; border-radius: 20px; background: #e3efff; color: #0a62d0; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center">{code}</p>
          <p style="margin: 0; color: #6b6560; font-size: 13px; line-height: 20px">
            If you didn't ask for this code, you can ignore this email. Nobody can sign in without it, so don't share it.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
