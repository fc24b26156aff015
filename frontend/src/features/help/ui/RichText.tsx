import { Text, type TextProps } from '@/shared/ui/Text';

import type { Span } from '../model/article';

interface RichTextProps extends TextProps {
  spans: Span[];
  onOpenArticle?: (articleId: string) => void;
}

export function RichText({ spans, onOpenArticle, ...text }: RichTextProps) {
  const { variant, tone } = text;
  return (
    <Text {...text}>
      {spans.map((span, index) => {
        if (span.kind === 'plain') return span.text;
        if (span.kind === 'link') {
          return (
            <Text
              key={index}
              variant={variant}
              tone="selected"
              role="link"
              className="underline"
              onPress={() => onOpenArticle?.(span.articleId)}
            >
              {span.text}
            </Text>
          );
        }
        const isMatch = span.kind === 'match';
        return (
          <Text
            key={index}
            bold
            variant={variant}
            tone={isMatch ? 'selected' : tone}
            className={isMatch ? 'bg-selected' : ''}
            testID={isMatch ? 'help-search-match' : undefined}
          >
            {span.text}
          </Text>
        );
      })}
    </Text>
  );
}
