import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { listUnpaidFreePurchases } from '../../../engine/debtInsights/interestFree';
import { listDebtWarnings, type DebtWarning } from '../../../engine/debtInsights/warnings';
import type { DebtViewProps } from '../debtViewProps';
import { InterestFreeNotice } from './InterestFreeNotice';

const MAX_INTEREST_FREE_NOTICES = 3;

function WarningNotice({ warning, debtId }: { warning: DebtWarning; debtId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const props = { tone: 'negative', title: t(`debts.warnings.${warning.kind}`) } as const;
  switch (warning.kind) {
    case 'overLimit':
      return <Notice {...props} message={t('debts.notices.overLimit', warning)} />;
    case 'uncoveredInterest':
      return (
        <Notice {...props} message={t('debts.notices.uncoveredInterest', { ...warning.row })} />
      );
    case 'noAccount':
      return (
        <Notice {...props} message={t('debts.notices.noAccount')}>
          <Button
            variant="secondary"
            label={t('debts.notices.chooseAccount')}
            onPress={() => navigation.navigate('DebtEditor', { debtId })}
          />
        </Notice>
      );
  }
}

export function DebtNotices(view: DebtViewProps) {
  const { projection, debtProjection } = view;
  return (
    <View className="gap-2">
      {listDebtWarnings(projection, debtProjection).map((warning) => (
        <WarningNotice key={warning.kind} warning={warning} debtId={debtProjection.debt.id} />
      ))}
      {listUnpaidFreePurchases(projection, debtProjection)
        .slice(0, MAX_INTEREST_FREE_NOTICES)
        .map((unpaid) => (
          <InterestFreeNotice key={unpaid.purchase.id} {...view} {...unpaid} />
        ))}
    </View>
  );
}
