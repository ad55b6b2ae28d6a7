import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { findById } from '../../../domain/plan';
import { useAppSelector } from '../../../state/hooks';
import { selectExpiredScenarioItems } from '../../../state/selectors/checkInSelectors';

const MAX_NOTICE_COUNT = 3;

interface ExpiredItemNoticesProps {
  /** Limits the notices to these scenarios, and links each to its editor. */
  scenarioIds?: readonly (string | undefined)[];
}

/** Flags the one-offs of scenarios whose date has passed, which the forecast omits. */
export function ExpiredItemNotices({ scenarioIds }: ExpiredItemNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scenarios = useAppSelector((state) => state.plan.scenarios);
  return useAppSelector(selectExpiredScenarioItems)
    .filter((item) => scenarioIds?.includes(item.scenarioId) ?? true)
    .slice(0, MAX_NOTICE_COUNT)
    .map(({ id, name, start, scenarioId }) => (
      <Notice
        key={id}
        tone="scenario"
        message={t('checkIn.expired.message', {
          name,
          date: start,
          scenario: findById(scenarios, scenarioId)?.name ?? '',
        })}
      >
        {scenarioIds && (
          <Button
            variant="secondary"
            label={t('checkIn.expired.action')}
            onPress={() => navigation.navigate('ItemEditor', { itemId: id })}
          />
        )}
      </Notice>
    ));
}
