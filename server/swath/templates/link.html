{% extends "layout.html" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block head %}<script src="/static/copy_code.js" defer></script>{% endblock %}
{% block content %}
<section class="card">
  <p>{{ texts.introduction }}</p>
  <a class="button" href="swath://{{ kind }}/{{ token }}">{{ texts.open_app }}</a>
</section>
<section class="card">
  <h2>{{ texts.code_heading }}</h2>
  <p class="secondary">{{ texts.code_help }}</p>
  <code id="code" class="code">{{ token }}</code>
  <button id="copy-code" class="button outlined" data-copied-text="{{ texts.code_copied }}" aria-live="polite" hidden>
    {{ texts.copy_code }}
  </button>
</section>
<p class="footnote">{{ texts.footnote }}</p>
{% endblock %}
