import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeedRow, Icon, PagedList, StatusBadge, Text } from '@/components';

const TONES = {
  not_contacted: 'neutral',
  contacted: 'positive',
  unreachable: 'attention',
  do_not_contact: 'danger',
};

function Status({ voter: { contactStatus } }) {
  const { t } = useTranslation('voters');
  return <StatusBadge label={t(`status.${contactStatus}`)} tone={TONES[contactStatus]} />;
}

function Tick({ checked }) {
  const { t } = useTranslation('voters');
  return (
    <View accessible role="img" aria-label={t(checked ? 'bulk.ticked' : 'bulk.unticked')}>
      <Icon name={checked ? 'check-square' : 'square'} size={22} tone={checked ? 'positive' : 'faint'} />
    </View>
  );
}

/** Cards on a phone and a table on a laptop. With `isTicked`, each entry shows whether it is selected. */
export function VoterList({ isTicked, onPress, ...list }) {
  const { t } = useTranslation('voters');
  const tagsOf = ({ tags }) => tags.map((name) => t('groups.tag.named', { name })).join('  ');
  const tickOf = (voter) => isTicked && <Tick checked={isTicked(voter)} />;
  const placeOf = ({ serialNo, block, constituencyName }) =>
    t(block ? 'entryInBlock' : 'entry', { serial: serialNo, block, constituency: constituencyName });

  const spansAreas = new Set(list.query.items.map(({ constituencyId }) => constituencyId)).size > 1;
  const columns = [
    ...(isTicked ? [{ key: 'tick', title: t('bulk.start'), flex: 0.8, render: tickOf }] : []),
    { key: 'name', title: t('name'), flex: 2.6 },
    { key: 'serialNo', title: t('number'), flex: 1.2 },
    ...(spansAreas ? [{ key: 'constituencyName', title: t('constituency'), flex: 2 }] : []),
    { key: 'block', title: t('block'), flex: 1.4 },
    { key: 'address', title: t('address'), flex: 3 },
    { key: 'phone', title: t('phone'), flex: 2.5 },
    { key: 'station', title: t('station'), flex: 2.2 },
    { key: 'status', title: t('contactStatus'), flex: 2.2, render: (voter) => <Status voter={voter} /> },
    { key: 'tags', title: t('groups.tag.title'), flex: 2, render: tagsOf },
  ];
  const renderItem = ({ item: voter }) => (
    <FeedRow
      left={tickOf(voter)}
      title={voter.name}
      detail={[placeOf(voter), voter.address].filter(Boolean).join('\n')}
      onPress={() => onPress(voter)}
      {...(isTicked && { role: 'checkbox', 'aria-checked': isTicked(voter) })}
    >
      <Status voter={voter} />
      <Text variant="caption" tone="muted" className="shrink">
        {tagsOf(voter)}
      </Text>
    </FeedRow>
  );
  return (
    <PagedList
      {...list}
      label={t('title')}
      extraData={isTicked}
      renderItem={renderItem}
      columns={columns}
      targetOf={(voter) => ({ onPress: () => onPress(voter) })}
    />
  );
}
