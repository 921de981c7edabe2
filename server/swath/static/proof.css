:root {
  --column-width: 1040px;
  --danger: #991b1b;
}

.company {
  margin-bottom: 24px;
  font-size: 1.25rem;
  font-weight: 800;
}
.eyebrow {
  margin-bottom: 4px;
  color: var(--accent-on-dark);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.visit-date {
  margin-top: 6px;
  color: var(--text-on-dark);
}
.icon {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.times {
  grid-template-columns: repeat(3, 1fr);
  gap: 0;
  padding-inline: 0;
  box-shadow: 0 8px 24px #08291f1a;
  text-align: center;
}
.times > div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding-inline: 4px;
}
.times > div + div {
  border-left: 1px solid var(--border);
}
.times dd {
  font-size: clamp(1rem, 5vw, 1.5rem);
  font-weight: 800;
}
dt,
.reading dd,
.method {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.comparison {
  position: relative;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  align-self: start;
  gap: 12px;
}
.photo {
  position: relative;
  overflow: hidden;
  border-radius: 18px;
  background: var(--primary-tint);
}
.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}
.photo figcaption {
  position: absolute;
  bottom: 10px;
  left: 10px;
  padding: 3px 10px;
  border-radius: 999px;
  background: #08291fe6;
  color: #ffffff;
  font-size: 0.75rem;
  font-weight: 800;
}
.divider {
  display: none;
}
.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: 10px;
}

.evidence {
  display: grid;
  align-content: start;
  gap: 12px;
}
.verdict {
  display: grid;
  grid-template-columns: 28px 1fr;
  gap: 12px;
  padding: 18px;
  border-radius: 18px;
}
.verdict p {
  margin-top: 4px;
  font-size: 0.875rem;
}
.verdict.confirmed {
  background: #dcfce7;
  color: #166534;
}
.verdict.flagged {
  background: #fff0c7;
  color: #7a4f00;
}
.reading {
  padding-block: 10px;
  border-bottom: 1px solid var(--border);
}
.reading:first-child {
  padding-top: 0;
}
.reading .distance {
  color: var(--text);
  font-size: 1rem;
  font-weight: 800;
}
.reading .outside {
  color: var(--danger);
}

footer {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding-top: 8px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  width: 100%;
  margin-bottom: 8px;
}
.actions .button {
  flex: 1 1 150px;
  padding-inline: 8px;
  font-size: 0.9375rem;
  text-align: center;
}
.credit {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 0.8125rem;
  font-weight: 800;
}

@media screen {
  .slider {
    --position: 50%;
    grid-template-columns: 1fr;
    overflow: hidden;
    border-radius: 18px;
  }
  .slider .photo {
    grid-area: 1 / 1;
  }
  .slider .before {
    z-index: 1;
    clip-path: inset(0 calc(100% - var(--position)) 0 0);
  }
  .slider .after figcaption {
    right: 10px;
    left: auto;
  }
  .slider input {
    position: absolute;
    z-index: 3;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: ew-resize;
    touch-action: pan-y;
    appearance: none;
  }
  /* iOS moves a range input only by its thumb, so the thumb covers the whole divider. */
  .slider input::-webkit-slider-thumb {
    width: 56px;
    height: 100vh;
    appearance: none;
  }
  .slider .divider {
    position: absolute;
    z-index: 2;
    inset-block: 0;
    left: calc(var(--position) - 1.5px);
    display: block;
    width: 3px;
    background: #ffffff;
  }
  .slider .divider .icon {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 48px;
    height: 48px;
    padding: 12px;
    border-radius: 50%;
    background: #ffffff;
    box-shadow: 0 2px 10px #08291f4d;
    translate: -50% -50%;
  }
  .slider input:focus-visible + .divider .icon {
    outline: 3px solid var(--accent);
  }
}

@media screen and (min-width: 860px) {
  h1 {
    font-size: 2.25rem;
  }
  main.column {
    grid-template-columns: 1fr 360px;
    gap: 16px;
  }
  .times,
  .gallery,
  footer {
    grid-column: 1 / -1;
  }
  .evidence {
    grid-template-rows: auto 1fr;
    gap: 16px;
  }
  .evidence .card {
    align-content: space-between;
  }
}

@page {
  margin: 14mm;
}

@media print {
  body {
    background: none;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  .column {
    padding-inline: 0;
  }
  .page-header {
    padding-block: 0 16px;
    border-bottom: 3px solid var(--accent);
    background: none;
    color: var(--text);
  }
  .eyebrow,
  .visit-date {
    color: var(--text-secondary);
  }
  main.column {
    margin-top: 16px;
    padding-bottom: 0;
  }
  .times {
    box-shadow: none;
  }
  .comparison,
  .readings {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .photo-grid {
    grid-template-columns: repeat(3, 1fr);
  }
  .reading {
    padding-top: 0;
  }
  .card,
  .photo,
  .verdict,
  footer {
    break-inside: avoid;
  }
  input,
  .actions {
    display: none;
  }
}
