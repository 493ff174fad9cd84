import { UpgradeOffer, useIsPro } from '@/features/pro';
import { Notice, Page, RemoteView } from '@/shared/components';
import { copy } from '@/shared/copy';
import { dateLabel } from '@/shared/utils/labels';
import { WeekReport } from '../components/WeekReport';
import { useInsights } from '../hooks/useInsights';

const upgrade = (
  <Page back title="Insights">
    <UpgradeOffer title="See your week" detail="Your habits, mindful minutes and workouts, day by day, with Pro." />
  </Page>
);

function ProInsights() {
  const remote = useInsights();
  const { data, error, reload } = remote;
  if (error?.code === 'pro_required') return upgrade;
  const span = data && `${dateLabel(data.days[0].date, 'd MMM')} to ${dateLabel(data.days[6].date, 'd MMM')}`;
  return (
    <Page back title="Insights" subtitle={span}>
      {data && error && (
        <Notice
          tone="warning"
          title={error.message}
          text="These figures may be out of date."
          action={{ label: copy.retry, onPress: reload }}
        />
      )}
      <RemoteView remote={remote}>{(week) => <WeekReport week={week} />}</RemoteView>
    </Page>
  );
}

export const InsightsScreen = () => (useIsPro() ? <ProInsights /> : upgrade);
