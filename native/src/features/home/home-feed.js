import { useTranslation } from 'react-i18next';
import { Empty, Section } from '@/components';
import { ComplaintRow } from '@/features/complaints/complaint-row';
import { NewsStrip } from '@/features/news/news-strip';
import { SurveyRow } from '@/features/surveys/survey-row';

export function HomeFeed({ home: { complaints, hasComplaints, surveys, news }, user }) {
  const { t } = useTranslation('home');
  const seeAll = (key, href) => ({ label: t('seeAll'), 'aria-label': t(`${key}.all`), href });
  const placeless = user && !user.constituencyId && user.otherConstituencies.length === 0;
  const firstStep = placeless
    ? { label: t('petitions.chooseHome'), href: '/settings/constituencies' }
    : { label: t('chooser.complaint.title'), href: '/complaints/new' };
  return (
    <>
      <Section
        title={t(user ? 'petitions.title' : 'petitions.everywhere')}
        action={seeAll('petitions', '/complaints')}
      >
        {complaints.map((complaint) => (
          <ComplaintRow key={complaint.id} complaint={complaint} />
        ))}
        {complaints.length === 0 && (
          <Empty
            compact
            title={t(hasComplaints ? 'petitions.quiet' : 'petitions.empty')}
            action={firstStep}
          />
        )}
      </Section>
      {user && (
        <Section title={t('surveys.title')} action={seeAll('surveys', '/surveys')}>
          {surveys.map((survey) => (
            <SurveyRow key={survey.id} survey={survey} />
          ))}
          {surveys.length === 0 && <Empty compact title={t('surveys.empty')} />}
        </Section>
      )}
      <Section title={t('modules.news')} action={seeAll('news', '/news')}>
        {news.length > 0 ? <NewsStrip articles={news} /> : <Empty compact title={t('news.empty')} />}
      </Section>
    </>
  );
}
