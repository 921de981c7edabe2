{% extends "layout.html" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block content %}
<section class="card"><p>{{ texts.advice }}</p></section>
{% endblock %}
