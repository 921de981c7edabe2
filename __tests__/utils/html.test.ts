import { html } from '@utils/html';

it('escapes text and attribute values', () => {
  expect(html`${'<a b="c">&\''}`.markup).toBe('&#60;a b=&#34;c&#34;&#62;&#38;&#39;');
});

it('does not escape nested templates again', () => {
  expect(html`${[html`<b>${'&'}</b>`, html`<br />`]}`.markup).toBe('<b>&#38;</b><br />');
});

it('omits false and null but not zero', () => {
  expect(html`${false}${null}${0}`.markup).toBe('0');
});
