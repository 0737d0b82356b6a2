import type {ReactNode} from 'react';
import {View} from 'react-native';
import Markdown from 'react-native-markdown-display';
import {convertHtmlTags} from '../../domain/articles/htmlTags';
import {useDetailSeparator} from '../../hooks/app/useDetailSeparator';
import {AppText} from '../AppText';
import {Divider} from '../Divider';
import {BandLogo} from '../drawings/BandLogo';
import {MARKDOWN_BLOCK_RULES} from './markdownBlockRules';
import {markdownParser} from './markdownParser';
import {MARKDOWN_TABLE_RULES} from './markdownTableRules';
import {MARKDOWN_TEXT_RULES} from './markdownTextRules';

const MARKDOWN_RULES = {
  ...MARKDOWN_BLOCK_RULES,
  ...MARKDOWN_TABLE_RULES,
  ...MARKDOWN_TEXT_RULES,
};

const LONG_TITLE_LENGTH = 40;

interface ArticleProps {
  /** Short facts above the title. */
  details: string[];
  title: string;
  /** Markdown. */
  body: string;
}

/** A letter or lesson, set for long reading. */
export function Article({details, title, body}: ArticleProps): ReactNode {
  const separator = useDetailSeparator();
  return (
    <View className="w-full max-w-xl gap-4 self-center px-1.5 pb-4 pt-1">
      <View className="items-center gap-2">
        <BandLogo width={66} />
        <AppText variant="overline" className="text-center">
          {details.join(separator)}
        </AppText>
        <AppText
          variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
          role="heading"
          className="max-w-full text-center">
          {title}
        </AppText>
      </View>
      <Divider />
      <Markdown markdownit={markdownParser} rules={MARKDOWN_RULES}>
        {convertHtmlTags(body)}
      </Markdown>
    </View>
  );
}
