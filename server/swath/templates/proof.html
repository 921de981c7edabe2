{% extends "layout.html" %}
{% set radius = formatter.format_distance(radius_m) %}
{% set visit_date = formatter.format_date(completed_at) %}

{% macro get_photo_url(photo) %}/proof/{{ token }}/photos/{{ photo.id }}{% endmacro %}

{% macro render_photo(photo) %}
{% set url = get_photo_url(photo) %}
<figure class="photo {{ photo.kind }}">
  <a href="{{ url }}"><img src="{{ url }}" alt="{{ texts.photo_descriptions[photo.kind] }}" /></a>
  <figcaption>{{ texts.kinds[photo.kind] }} · {{ formatter.format_time(photo.taken_at) }}</figcaption>
</figure>
{% endmacro %}

{% macro render_reading(label, reading) %}
<div class="reading">
  <dt>{{ label }}</dt>
  {% if reading.distance_m is none %}
  <dd class="distance">{{ texts.not_measured }}</dd>
  {% else %}
  <dd class="distance{{ ' outside' if reading.distance_m > radius_m }}">
    {{ texts.distance.format(distance=formatter.format_distance(reading.distance_m)) }}
  </dd>
  {% if reading.accuracy_m is not none %}
  <dd>{{ texts.accuracy.format(distance=formatter.format_distance(reading.accuracy_m)) }}</dd>
  {% endif %}
  {% endif %}
</div>
{% endmacro %}

{% block title %}{{ texts.title }} · {{ company }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/proof.css" />
<script src="/static/proof.js" defer></script>
{% endblock %}

{% block header %}
<p class="company">{{ company }}</p>
<p class="eyebrow">{{ texts.title }}</p>
<h1>{{ address }}</h1>
<p class="visit-date">{{ formatter.format_weekday(completed_at) }}, {{ visit_date }}</p>
{% endblock %}

{% block content %}
<dl class="card times">
  <div>
    <dt>
      {{ texts.arrived }}
      {% if formatter.format_date(started_at) != visit_date %}<br />{{ formatter.format_date(started_at) }}{% endif %}
    </dt>
    <dd>{{ formatter.format_time(started_at) }}</dd>
  </div>
  <div>
    <dt>{{ texts.finished }}</dt>
    <dd>{{ formatter.format_time(completed_at) }}</dd>
  </div>
  <div>
    <dt>{{ texts.duration }}</dt>
    <dd>{{ formatter.format_duration(started_at, completed_at) }}</dd>
  </div>
</dl>

{% if compared_photos %}
<div id="comparison" class="comparison">
  {% for photo in compared_photos %}{{ render_photo(photo) }}{% endfor %}
  {% if compared_photos | length == 2 %}
  <input id="comparison-input" type="range" min="0" max="100" value="50" aria-label="{{ texts.compare }}" hidden />
  <span class="divider" aria-hidden="true">
    <svg class="icon" viewBox="0 0 24 24"><path d="M9 7l-5 5 5 5M15 7l5 5-5 5" /></svg>
  </span>
  {% endif %}
</div>
{% endif %}

<div class="evidence">
  <section class="verdict {{ 'flagged' if is_flagged else 'confirmed' }}">
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <circle cx="12" cy="12" r="10" />
      <path d="{{ 'M12 7v6M12 17h.01' if is_flagged else 'M8 12l3 3 5-6' }}" />
    </svg>
    <div>
      {% if is_flagged %}
      <h2>{{ texts.flagged_title }}</h2>
      {% for reason in flag_reasons %}<p>{{ texts.flag_reasons[reason].format(radius=radius) }}</p>{% endfor %}
      {% else %}
      <h2>{{ texts.confirmed_title }}</h2>
      <p>{{ texts.confirmed_detail.format(radius=radius) }}</p>
      {% endif %}
      {% if verified_at %}
      <p>{{ texts.reviewed.format(company=company, date=formatter.format_date(verified_at)) }}</p>
      {% endif %}
    </div>
  </section>

  <section class="card">
    <h2>{{ texts.location }}</h2>
    <dl class="readings">
      {{ render_reading(texts.at_arrival, readings[0]) }}
      {{ render_reading(texts.at_finish, readings[1]) }}
    </dl>
    <p class="method">{{ texts.method }}</p>
  </section>
</div>

{% if photos | length > compared_photos | length %}
<section class="card gallery">
  <h2>{{ texts.all_photos }}</h2>
  <div class="photo-grid">{% for photo in photos %}{{ render_photo(photo) }}{% endfor %}</div>
</section>
{% endif %}

<footer>
  <nav class="actions">
    {% for photo in compared_photos %}
    <a class="button outlined" href="{{ get_photo_url(photo) }}">{{ texts.open_photo[photo.kind] }}</a>
    {% endfor %}
    <button id="print" class="button" hidden>{{ texts.print }}</button>
  </nav>
  <p class="footnote">{{ texts.footnote.format(company=company, date=formatter.format_date(expires_at)) }}</p>
  <p class="credit"><img src="/static/logo.svg" alt="" width="20" height="20" />{{ texts.recorded_with }}</p>
</footer>
{% endblock %}
