import {render, screen, userEvent} from '@testing-library/react-native';
import {createFakeLinkGateway} from '../../../dev/fakes/fakeLinkGateway';
import {AppDependenciesContext} from '../../hooks/app/useAppDependencies';
import {Article} from './Article';
import {extractExcerpt} from './markdownParser';

function renderArticle(body) {
  const links = createFakeLinkGateway();
  render(
    <AppDependenciesContext value={{gateways: {links}}}>
      <Article details={['Letter']} title="Title" body={body} />
    </AppDependenciesContext>,
  );
  return links;
}

describe('Article', () => {
  it.each([
    'https://anilla.example/a?b=1&c=2',
    'HTTP://anilla.example',
    'mailto:desk@anilla.example',
  ])('opens the link %s', async url => {
    const links = renderArticle(`[the desk](${url})`);

    await userEvent.press(screen.getByRole('link', {name: 'the desk'}));

    expect(links.openedUrls).toEqual([url]);
  });

  it.each([
    'tel:+441234',
    'javascript:alert(1)',
    'anilla://account',
    'intent:https://anilla.example',
    '/apply',
  ])('shows the link %s as plain text', url => {
    renderArticle(`[the desk](${url})`);

    expect(screen.getByText(/the desk/)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('replaces an image with its description', () => {
    renderArticle('![A cabinet of fifty](https://images.example/cabinet.png)');

    expect(screen.getByText('A cabinet of fifty')).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toContain('images.example');
  });

  it.each([
    ['![Cabinet](https://a.example/1.png)', 'https://a.example/1.png'],
    ['[![Cabinet](1.png)](https://a.example/shop)', 'https://a.example/shop'],
  ])('opens the image %s at %s when pressed', async (body, expectedUrl) => {
    const links = renderArticle(body);

    await userEvent.press(screen.getByRole('button', {name: /Cabinet/}));

    expect(links.openedUrls).toEqual([expectedUrl]);
  });

  it('numbers a list inside a bulleted list from its first number', () => {
    renderArticle('- Steps\n\n  3. Cut\n  4. Light');

    expect(
      screen.getAllByText(/^(•|\d\.)$/).map(({props}) => props.children),
    ).toEqual(['•', '3.', '4.']);
  });

  it.each([
    ['once above columns that fit', 'Seco', 1],
    ['in each row of a table that is too wide', 'a'.repeat(60), 2],
  ])('shows a column heading %s', (_layout, cell, expectedCount) => {
    renderArticle(`| Leaf | Use |\n|-|-|\n| ${cell} | 1 |\n| Ligero | 2 |`);

    expect(screen.getAllByText('Leaf')).toHaveLength(expectedCount);
  });

  it('keeps lettered items as typed', () => {
    renderArticle('(a) cut, (b) light, (c) wait');

    expect(screen.getByText('(a) cut, (b) light, (c) wait')).toBeOnTheScreen();
  });

  it('keeps bold text that contains a hard line break', () => {
    renderArticle('**Cut  \nand light** slowly');

    expect(screen.getByText('Cut and light slowly')).toBeOnTheScreen();
  });
});

describe('extractExcerpt', () => {
  it('returns the paragraphs without markup', () => {
    expect(
      extractExcerpt(
        '# News\n\nDear **members**,\n\nsee [the\ndesk](https://anilla.example).',
      ),
    ).toBe('Dear members, see the desk.');
  });

  it.each([
    '<p>Dear <b>members</b></p>',
    '![A cabinet](https://a.example/1.png)\n\nDear members',
    '# News\n\n    Dear members',
    'Dear members\n---',
  ])('finds the paragraph in %j', body => {
    expect(extractExcerpt(body)).toBe('Dear members');
  });
});
