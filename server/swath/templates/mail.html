<!doctype html>
{# Mail clients need tables and inline styles. The mail loads nothing remote. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts.title }}</title>
  </head>
  <body style="margin: 0; padding: 16px; background: #f4f7f5; color: #10241d; font: 16px/1.5 'Plus Jakarta Sans', Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 520px; table-layout: fixed; overflow-wrap: break-word">
      <tr>
        <td style="padding: 28px 24px; border-radius: 18px 18px 0 0; background: #0c3b2e">
          <p style="margin: 0 0 12px; color: #ffc861; font-size: 14px; font-weight: 800; letter-spacing: 2px">SWATH</p>
          <h1 style="margin: 0; color: #ffffff; font-size: 26px; line-height: 1.2">{{ texts.title }}</h1>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 18px 18px; background: #ffffff">
          <p style="margin: 0 0 20px">{{ texts.introduction }}</p>
          <a href="{{ url }}" style="display: block; padding: 14px; border-radius: 13px; background: #f5a623; color: #08291f; font-weight: 800; text-align: center; text-decoration: none">{{ texts.action }}</a>
          <p style="margin: 24px 0 10px; color: #475569; font-size: 14px"><strong>{{ texts.code_heading }}</strong> {{ texts.code_help }}</p>
          <p style="margin: 0; padding: 12px 8px; border-radius: 13px; background: #e3eee8; font: 14px monospace; text-align: center">{{ token }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #475569; font-size: 13px; text-align: center">
          <p style="margin: 0 0 8px">{{ texts.footnote }}</p>
          <p style="margin: 0">{{ texts.tagline }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
