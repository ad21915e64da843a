import { calls } from '@election-platform/contract/calls';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DownloadRow } from '@/components/download';
import { LinkRow } from '@/features/elections/source-row';
import { callUrl } from '@/lib/api/transport';

export function CalendarRow({ election, reminders, ...row }) {
  const { i18n } = useTranslation();
  const input = { electionId: election.id, reminders, lang: i18n.language };
  // The iPhone's share sheet offers no Calendar for a file. Safari does, given the file's address.
  if (Platform.OS === 'ios') return <LinkRow url={callUrl(calls.downloadCalendar, input)} {...row} />;
  return (
    <DownloadRow call="downloadCalendar" input={input} fileName={`key-dates-${election.date}.ics`} {...row} />
  );
}
