import type {ReactNode} from 'react';
import {View} from 'react-native';
import Markdown from 'react-native-markdown-display';
import {convertHtmlTags} from '../../domain/articles/htmlTags';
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

interface ArticleProps {
  overline: string;
  title: string;
  /** Markdown. */
  body: string;
}

/** A letter or lesson, set for long reading. */
export function Article({overline, title, body}: ArticleProps): ReactNode {
  return (
    <View className="w-full max-w-xl gap-4 self-center px-1.5 pb-4">
      <View className="items-center gap-2">
        <BandLogo width={66} />
        <AppText variant="overline" className="text-center">
          {overline}
        </AppText>
        <AppText
          variant="display"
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
