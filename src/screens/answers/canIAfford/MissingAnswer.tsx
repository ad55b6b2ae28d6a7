import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditorForm } from '../../../components/forms/useEditorForm';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { findById } from '../../../domain/plan';
import { hasFloor } from '../../../engine/answers/scope';
import { describeViolation } from '../../../i18n/describeViolation';
import { useAppSelector } from '../../../state/hooks';
import type { PurchaseInput } from './usePurchaseForm';

interface MissingAnswerProps {
  form: EditorForm<PurchaseInput, PurchaseInput>;
  /** Undefined while the form is invalid. */
  purchase: PurchaseInput | undefined;
}

/** States what is needed before there can be an answer. */
export function MissingAnswer({ form, purchase }: MissingAnswerProps) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => findById(state.plan.accounts, purchase?.accountId));
  // Subscribes to the typed text, which decides the violation below.
  useWatch({ control: form.control, name: 'amount' });
  if (account) {
    return (
      <Notice
        message={t(hasFloor(account) ? 'answers.afford.noForecast' : 'answers.afford.noLimit')}
      />
    );
  }
  const [violation] = form.evaluateInput().violations;
  if (violation && violation.reason !== 'required') {
    return <Notice tone="warning" message={describeViolation(t, violation)} />;
  }
  return (
    <EmptyState
      icon="pricetag-outline"
      title={t('answers.afford.emptyTitle')}
      message={t('answers.afford.emptyMessage')}
    />
  );
}
