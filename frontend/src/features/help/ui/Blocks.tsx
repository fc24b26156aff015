import { View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import type { Block } from '../model/article';
import { RichText } from './RichText';

interface BlocksProps {
  blocks: Block[];
  onOpenArticle: (articleId: string) => void;
}

export function Blocks({ blocks, onOpenArticle }: BlocksProps) {
  return (
    <View className="gap-3">
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} onOpenArticle={onOpenArticle} />
      ))}
    </View>
  );
}

interface BlockViewProps extends Pick<BlocksProps, 'onOpenArticle'> {
  block: Block;
}

function BlockView({ block, ...links }: BlockViewProps) {
  switch (block.kind) {
    case 'heading':
      return (
        <RichText
          spans={block.spans}
          variant="heading"
          heading={2}
          className="mt-3"
        />
      );
    case 'paragraph':
      return <RichText spans={block.spans} {...links} />;
    case 'example':
      return (
        <View className="flex-row gap-3 rounded-control bg-tile p-3">
          <Icon name="lightbulb-on-outline" size={20} tone="secondary" />
          <RichText
            spans={block.spans}
            variant="detail"
            className="flex-1"
            {...links}
          />
        </View>
      );
    default:
      return (
        <View role="list" className="gap-3">
          {block.items.map((spans, index) => (
            <View
              key={index}
              role="listitem"
              className="flex-row items-start gap-3"
            >
              {block.kind === 'steps' ? (
                <StepNumber step={index + 1} />
              ) : (
                <Bullet />
              )}
              <RichText spans={spans} className="flex-1 pt-px" {...links} />
            </View>
          ))}
        </View>
      );
  }
}

function StepNumber({ step }: { step: number }) {
  return (
    <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-selected">
      <Text variant="note" bold tone="selected">
        {step}
      </Text>
    </View>
  );
}

function Bullet() {
  return (
    <View className="mx-[9px] mt-[9px] h-1.5 w-1.5 rounded-full bg-accent" />
  );
}
