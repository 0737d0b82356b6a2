const LINE_BREAK_TAG = /<br\s*\/?>\n?/gi;

/** Applied in order. Text in angle brackets that is not one of these tags is kept. */
const TAG_REPLACEMENTS: [pattern: RegExp, markdown: string][] = [
  [/<!--[\s\S]*?-->|<(script|style)\b[\s\S]*?<\/\1>/gi, ''],
  [/<\/?(span|font|u|small|sub|sup|center)(\s[^<>]*)?>/gi, ''],
  [/<(b|strong)(?:\s[^<>]*)?>(\s*)(.+?)(\s*)<\/\1>/gi, '$2**$3**$4'],
  [/<(i|em)(?:\s[^<>]*)?>(\s*)(.+?)(\s*)<\/\1>/gi, '$2*$3*$4'],
  [/<img\s[^<>]*?src=(["'])(.*?)\1[^<>]*>/gi, '![](<$2>)'],
  [/<a\s[^<>]*?href=(["'])(.*?)\1[^<>]*>(.*?)<\/a>/gi, '[$3](<$2>)'],
  [/\s*<h[1-6](\s[^<>]*)?>\s*/gi, '\n\n## '],
  [/\s*<(li|tr)(\s[^<>]*)?>\s*(<p>)?/gi, '\n- '],
  [/\s*<blockquote(\s[^<>]*)?>\s*(<p>)?/gi, '\n\n> '],
  [/<\/t[dh]>\s*<t[dh](\s[^<>]*)?>/gi, ' · '],
  [/<hr\s*\/?>/gi, '\n\n---\n\n'],
  [/\s*<\/?(p|div|h[1-6]|ul|ol|blockquote|table)(\s[^<>]*)?>\s*/gi, '\n\n'],
  [/<\/?(a|b|strong|i|em|li|thead|tbody|tr|td|th)(\s[^<>]*)?>/gi, ''],
  [LINE_BREAK_TAG, '\n'],
  [/\n{3,}/g, '\n\n'],
];

/** Rewrites the common HTML tags in `body` as Markdown. */
export function convertHtmlTags(body: string): string {
  // A line break would end a row of a Markdown table.
  let markdown = body.replace(/^\|.*$/gm, tableRow =>
    tableRow.replace(LINE_BREAK_TAG, ' '),
  );
  for (const [pattern, replacement] of TAG_REPLACEMENTS) {
    markdown = markdown.replace(pattern, replacement);
  }
  return markdown.trim();
}
