import { blocksOf, piecesOf, termsOf } from '@election-platform/contract/guide-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, MenuGroup, Text } from '@/components';
import { SourceRow } from '@/features/elections/source-row';
import { formatDay } from '@/lib/format';
import { openWebPage } from '@/lib/share';

const READING = { fontSize: 16, lineHeight: 24 };

function Prose({ text }) {
  const pieceOf = (piece, index) =>
    piece.isLink ? (
      <Text key={index} role="link" variant="strong" tone="positive" onPress={() => openWebPage(piece.text)}>
        {piece.text}
      </Text>
    ) : (
      piece.text
    );
  return (
    <Text selectable className="shrink grow" style={READING}>
      {piecesOf(text).map(pieceOf)}
    </Text>
  );
}

function Block({ kind, text, number }) {
  if (kind === 'heading') {
    return (
      <Text variant="heading" level={2} className="pt-1">
        {text}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-3">
      {kind === 'bullet' && <View className="ms-1 mt-[9px] h-1.5 w-1.5 rounded-full bg-positive" />}
      {kind === 'step' && (
        <View className="min-h-6 min-w-6 items-center justify-center self-start rounded-full border border-brand-edge bg-brand px-1">
          <Text variant="tag" tone="accent">
            {number}
          </Text>
        </View>
      )}
      <Prose text={text} />
    </View>
  );
}

function Term({ term, meaning }) {
  return (
    <View className="gap-0.5">
      <Text variant="strong" level={2}>
        {term}
      </Text>
      {meaning && <Prose text={meaning} />}
    </View>
  );
}

export function PartSource({ part }) {
  const { t } = useTranslation('guides');
  return <SourceRow of={part} hint={part.checkedOn && t('checkedOn', { day: formatDay(part.checkedOn) })} />;
}

/** One part of a guide with its source, as the public reads it and the editor previews it. */
export function PartText({ part }) {
  return (
    <>
      <Card>
        <View className="gap-3">
          {part.topic === 'glossary'
            ? termsOf(part.body).map((term, index) => <Term key={index} {...term} />)
            : blocksOf(part.body).map((block, index) => <Block key={index} {...block} />)}
        </View>
      </Card>
      <MenuGroup>
        <PartSource part={part} />
      </MenuGroup>
    </>
  );
}
