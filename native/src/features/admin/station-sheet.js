import { originalOf } from '@election-platform/contract/translation-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuGroup, NumberField, Row, Sheet, SubmitButton, TextField, toast, useConfirm } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';

const BLANK = {
  name: '',
  code: '',
  address: '',
  lat: '',
  lng: '',
  booths: '',
  opens: '',
  closes: '',
  accessibility: '',
};
// A number pad has no minus sign or colon on iOS.
const SIGNS = { keyboardType: 'numbers-and-punctuation' };

function Pair({ children: [first, second] }) {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{first}</View>
      <View className="flex-1">{second}</View>
    </View>
  );
}

/** Edits `station`, or adds one to the constituency. `onClose` is told what was typed but not saved, if anything. */
export function StationSheet({ constituencyId, station, onClose, onDelete }) {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const call = station.id ? 'updateStation' : 'addStation';
  const { id: stationId, ...details } = originalOf(station);
  const form = useCallForm(call, { defaultValues: { ...BLANK, ...details } });
  const save = useAction(call);
  const { isDirty } = form.formState;
  const field = (name) => ({ control: form.control, name, label: t(`imports:fields.${name}`) });

  async function send(input) {
    const { doubts } = await save.mutateAsync({
      ...input,
      ...(stationId ? { stationId } : { constituencyId }),
    });
    onClose();
    if (doubts.length === 0) return toast(t('saved'));
    const text = doubts.map((doubt) => t(`stations:doubts.${doubt}.typed`)).join('\n');
    return void confirm({
      notice: true,
      icon: 'alert-triangle',
      title: t('stations:doubts.title'),
      text,
      action: t('common:done'),
    });
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t(stationId ? 'save' : 'station.add')}

      onPress={form.submit(send)}
    />
  );
  return (
    <Sheet
      open
      title={t(stationId ? 'station.edit' : 'station.new')}
      footer={footer}
      onClose={() => onClose(isDirty ? form.getValues() : undefined)}
    >
      <TextField {...field('name')} />
      <TextField {...field('address')} />
      <Pair>
        <TextField {...field('opens')} {...SIGNS} hint={t('station.timeHint', { time: '07:00' })} />
        <TextField {...field('closes')} {...SIGNS} hint={t('station.timeHint', { time: '20:00' })} />
      </Pair>
      <TextField {...field('accessibility')} hint={t('station.accessHint')} />
      <Pair>
        <TextField {...field('lat')} {...SIGNS} />
        <TextField {...field('lng')} {...SIGNS} />
      </Pair>
      <Pair>
        <TextField {...field('code')} autoCorrect={false} />
        <NumberField {...field('booths')} />
      </Pair>
      {stationId && (
        <MenuGroup>
          <Row tone="danger" icon="trash-2" label={t('station.delete')} onPress={onDelete} />
        </MenuGroup>
      )}
    </Sheet>
  );
}
