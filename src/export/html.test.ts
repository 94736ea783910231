import { expect, it } from 'vitest'

import { html } from './html'

it('escapes interpolated text', () => {
  expect(html`${`<a b="c" d='e'>&`}`.markup).toBe('&lt;a b=&quot;c&quot; d=&#39;e&#39;&gt;&amp;')
})

it('does not escape nested markup again', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&amp;</b></p>')
})

it('escapes and concatenates the items of nested arrays', () => {
  expect(html`${[0, ['<', html`<br />`]]}`.markup).toBe('0&lt;<br />')
})
