import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenScroll } from '../../../components/layout/screenContent';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { getEarlierDay } from '../../../domain/day';
import { countDays } from '../../../domain/dayRange';
import { getViewRange } from '../../../engine/views/viewSummary';
import { useAppSelector } from '../../../state/hooks';
import { selectForecastView } from '../../../state/selectors/forecastSelectors';
import { selectHasActiveAccounts } from '../../../state/selectors/planSelectors';
import { useScenarioScrollReset } from './useScenarioScrollReset';
import { ViewPickers } from './viewPickers';

function NoAccountInView({ reason }: { reason: 'allArchived' | 'nothingIncluded' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={reason === 'allArchived' ? 'archive-outline' : 'wallet-outline'}
      title={t(`forecast.${reason}.title`)}
      message={t(`forecast.${reason}.message`)}
      action={{ label: t('common.manageAccounts'), onPress: () => navigation.navigate('Accounts') }}
    />
  );
}

function ViewContent({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const view = useAppSelector(selectForecastView);
  if (view.accounts.length === 0) return <NoAccountInView reason="nothingIncluded" />;

  const start = view.accounts.map((account) => account.start).reduce(getEarlierDay);
  return (
    <>
      {start > view.projection.today && (
        <Notice message={t('forecast.notStarted', { date: start })} />
      )}
      {view.tooLargeFrom !== undefined && (
        <Notice tone="warning" message={t('forecast.tooLarge', { date: view.tooLargeFrom })} />
      )}
      {countDays(getViewRange(view)) > 0 && children}
    </>
  );
}

interface ForecastBodyProps {
  /** Shown while the plan has no account at all. */
  firstRun: ReactNode;
  /** Shown only while the view has a balance on at least one day. */
  children: ReactNode;
}

/**
 * The body of a tab that shows the forecast view. The pickers do not scroll, so the account and
 * the scenario behind every figure stay visible.
 */
export function ForecastBody({ firstRun, children }: ForecastBodyProps) {
  const hasAccount = useAppSelector((state) => state.plan.accounts.length > 0);
  const hasActiveAccount = useAppSelector(selectHasActiveAccounts);
  const scrollRef = useScenarioScrollReset();
  if (!hasActiveAccount) {
    return (
      <ScreenScroll>
        {hasAccount ? <NoAccountInView reason="allArchived" /> : firstRun}
      </ScreenScroll>
    );
  }
  return (
    <>
      <View className="px-4 py-1">
        <ViewPickers />
      </View>
      <ScreenScroll ref={scrollRef}>
        <ViewContent>{children}</ViewContent>
      </ScreenScroll>
    </>
  );
}
