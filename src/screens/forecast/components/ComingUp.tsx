import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import type { Posting } from '../../../engine/accounts/postings';
import { useAppSelector } from '../../../state/hooks';
import { selectForecastView } from '../../../state/selectors/forecastSelectors';
import { selectUpcomingPostings } from '../../../state/selectors/upcomingSelectors';
import { PostingSheet } from '../../occurrence/PostingSheet';
import { PostingRow } from '../../shared/postings/PostingRow';

export function ComingUp() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postings = useAppSelector(selectUpcomingPostings);
  const showsAccount = useAppSelector((state) => selectForecastView(state).accounts.length > 1);
  const [openPosting, setOpenPosting] = useState<Posting>();
  const closePosting = () => setOpenPosting(undefined);
  const openCalendar = () => navigation.navigate('Tabs', { screen: 'Calendar' });
  return (
    <>
      <SectionHeader
        title={t('forecast.comingUp.title')}
        action={{ label: t('common.seeAll'), onPress: openCalendar }}
      />
      <Card className="gap-1 p-3">
        {postings.map((posting, index) => (
          <PostingRow
            key={index}
            posting={posting}
            showsDate
            showsAccount={showsAccount}
            onPress={() => setOpenPosting(posting)}
          />
        ))}
        {postings.length === 0 && (
          <Text size={14} tone="secondary" className="py-2 text-center">
            {t('forecast.comingUp.empty')}
          </Text>
        )}
      </Card>
      {openPosting && (
        <PostingSheet posting={openPosting} onClose={closePosting} onDone={closePosting} />
      )}
    </>
  );
}
