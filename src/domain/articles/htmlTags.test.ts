import {convertHtmlTags} from './htmlTags';

describe('convertHtmlTags', () => {
  it.each([
    ['One<br>Two<BR />\nThree', 'One\nTwo\nThree'],
    ['<p class="lead">One</p>\n  <p>Two</p>', 'One\n\nTwo'],
    ['<b>Cut </b>and <em>light</em>', '**Cut** and *light*'],
    ['An <b>unclosed tag', 'An unclosed tag'],
    ['<span style="color: red">Sold out</span>', 'Sold out'],
    ['One<h3>News</h3>Two', 'One\n\n## News\n\nTwo'],
    ['<ul><li>Cut</li> <li>Light</li></ul>', '- Cut\n- Light'],
    ['<blockquote><p>Wait</p></blockquote>', '> Wait'],
    ['<table><tr><td>Seco</td><td>Aroma</td></tr></table>', '- Seco · Aroma'],
    ['| Rum<br>Port | 2 |', '| Rum Port | 2 |'],
    ['<a href="https://a.example">Apply</a>', '[Apply](<https://a.example>)'],
    ['<img src="https://a.example/1.png">', '![](<https://a.example/1.png>)'],
    ['One<!-- ask Inés --><style>p {color: red}</style>', 'One'],
  ])('converts %j to %j', (body, expectedMarkdown) => {
    expect(convertHtmlTags(body)).toBe(expectedMarkdown);
  });

  it.each(['Keep it <21 °C and >62%', '<b@anilla.example>', 'Dear <name>'])(
    'keeps %j, which has no HTML tag',
    body => {
      expect(convertHtmlTags(body)).toBe(body);
    },
  );
});
