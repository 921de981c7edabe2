<!doctype html>
<html lang="{{ language | default('en') }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="theme-color" content="#0c3b2e" />
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="page-header">
      <div class="column">
        {% block header %}
        <p class="brand"><img src="/static/logo.svg" alt="" width="36" height="36" />Swath</p>
        <h1>{{ self.title() }}</h1>
        {% endblock %}
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
  </body>
</html>
